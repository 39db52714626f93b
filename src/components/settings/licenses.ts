import type aboutStrings from '@/locales/en/about.json';

export interface License {
  name: string;
  url: string;
}

const CREATIVE_COMMONS_URL = 'https://creativecommons.org/licenses';

const BSD_3 = { name: 'BSD-3-Clause', url: 'https://opensource.org/license/bsd-3-clause' };
const CC_BY = { name: 'CC BY 4.0', url: `${CREATIVE_COMMONS_URL}/by/4.0/` };
const CC_BY_NC_IGO = { name: 'CC BY-NC 3.0 IGO', url: `${CREATIVE_COMMONS_URL}/by-nc/3.0/igo/` };
const CC_BY_SA = { name: 'CC BY-SA 4.0', url: `${CREATIVE_COMMONS_URL}/by-sa/4.0/` };
const CC0 = { name: 'CC0 1.0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' };
const APACHE = { name: 'Apache 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' };
const MIT = { name: 'MIT', url: 'https://opensource.org/license/mit' };
const ODBL = { name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' };
const OFL = { name: 'OFL 1.1', url: 'https://openfontlicense.org' };

export type CreditName = keyof typeof aboutStrings.credits;

/** The licenses that each credit links, in the order of the About screen. */
export const CREDIT_LICENSES: Record<CreditName, License[]> = {
  stars: [CC_BY_NC_IGO, BSD_3, CC_BY_SA],
  constellations: [BSD_3, CC_BY_SA, MIT],
  deepSky: [CC_BY_SA],
  meteorShowers: [],
  milkyWay: [],
  planets: [CC_BY],
  places: [CC_BY, ODBL, CC0],
  calculations: [MIT],
  typeface: [OFL, APACHE],
  software: [MIT, APACHE],
};
