import {once, sortBy, uniq} from 'lodash';
import moment from 'moment-timezone';
import {createTextMatcher} from '../searchText';

/** Returns "Los Angeles" for America/Los_Angeles. */
export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Returns "America" for America/Los_Angeles. */
export function getZoneRegion(timeZone: string): string {
  return timeZone.split('/')[0];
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

/** Returns the zones that match query, with nearbyZone and then those of its region first. */
export function searchTimeZones(query: string, nearbyZone: string): string[] {
  return sortBy(
    listTimeZones().filter(createTextMatcher(query)),
    zone => zone !== nearbyZone,
    zone => getZoneRegion(zone) !== getZoneRegion(nearbyZone),
  );
}
