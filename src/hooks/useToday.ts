import moment from 'moment';
import {useNow} from './useNow';

/** Returns the device's date as YYYY-MM-DD, renewed at midnight. */
export function useToday(): string {
  return moment(useNow()).format('YYYY-MM-DD');
}
