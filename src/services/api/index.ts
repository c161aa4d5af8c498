import type {api} from './api.generated';

export * from './api.generated';
export * from './ApiError';
export * from './fieldLimits.generated';

type Endpoints = typeof api.endpoints;

/** An operationId of the contract. */
export type Operation = keyof Endpoints;
export type OperationArgs<Name extends Operation> = Endpoints[Name]['Types']['QueryArg'];
export type OperationResult<Name extends Operation> = Endpoints[Name]['Types']['ResultType'];
