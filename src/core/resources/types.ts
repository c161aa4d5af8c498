import type {ChangedResources} from '../../services/api';

export type ResourceType = keyof ChangedResources;
export type Resource<Type extends ResourceType> = NonNullable<ChangedResources[Type]>[number];
export type ResourceTable<Type extends ResourceType> = Record<string, Resource<Type>>;
export type BandTables = {[Type in ResourceType]?: ResourceTable<Type>};
