import {selectRecord} from '../core/resources/resourceSelectors';
import type {Resource, ResourceType} from '../core/resources/types';
import {useAppSelector} from './useStore';

/** Returns a record of the active band, or undefined when it is deleted or not yet synced. */
export function useRecord<Type extends ResourceType>(
  resourceType: Type,
  id: string | undefined,
): Resource<Type> | undefined {
  return useAppSelector(state => selectRecord(state, resourceType, id));
}
