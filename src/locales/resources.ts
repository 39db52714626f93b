import about from './en/about.json';
import common from './en/common.json';
import descriptions from './en/descriptions.json';
import loading from './en/loading.json';
import location from './en/location.json';
import object from './en/object.json';
import places from './en/places.json';
import search from './en/search.json';
import sensors from './en/sensors.json';
import settings from './en/settings.json';
import sky from './en/sky.json';
import time from './en/time.json';
import tonight from './en/tonight.json';

/** One namespace per feature. */
export const ENGLISH_RESOURCES = {
  about,
  common,
  descriptions,
  loading,
  location,
  object,
  places,
  search,
  sensors,
  settings,
  sky,
  time,
  tonight,
};
