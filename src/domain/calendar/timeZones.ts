import {once, uniq} from 'lodash';
import moment from 'moment-timezone';
import {createTextMatcher} from '../searchText';

/** Returns "Los Angeles" for America/Los_Angeles. */
export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Returns the offset of timeZone on date, such as "UTC+05:30". */
export function formatZoneOffset(timeZone: string, date: string): string {
  return moment.tz(`${date}T12:00`, timeZone).format('[UTC]Z');
}

/** Zones that belong to a country, which leaves out legacy aliases such as US/Pacific. */
const listTimeZones = once(() => {
  const zones = moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country));
  return uniq([...zones, 'UTC']).sort();
});

export function searchTimeZones(query: string): string[] {
  return listTimeZones().filter(createTextMatcher(query));
}
