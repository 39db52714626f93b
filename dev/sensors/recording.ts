import type { SensorKind, SensorSample } from '@/orientation/sensorSample';

const HEADER = 'timestamp_s,sensor,x,y,z';
const KINDS_BY_NAME: Record<string, SensorKind> = {
  gyro: 'gyroscope',
  accel: 'accelerometer',
  mag: 'magnetometer',
};

/** Parses a samples CSV file, whose rows are in timestamp order and start at about 0 s. */
export const parseRecording = (csvText: string): SensorSample[] => {
  const [header, ...rows] = csvText.trim().split(/\r?\n/);
  if (header !== HEADER) throw new Error(`Expected the header "${HEADER}", got "${header}"`);
  return rows.map((row) => {
    const [timestampS, sensorName = '', x, y, z] = row.split(',');
    const kind = KINDS_BY_NAME[sensorName];
    if (!kind) throw new Error(`Unknown sensor "${sensorName}" in row "${row}"`);
    return { kind, timestampS: Number(timestampS), x: Number(x), y: Number(y), z: Number(z) };
  });
};

export const fetchRecording = async (url: string): Promise<SensorSample[]> => {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`recordingUrl ${url} returned status ${response.status}`);
  return parseRecording(await response.text());
};
