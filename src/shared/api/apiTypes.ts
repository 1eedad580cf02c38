import type { AxiosRequestConfig } from 'axios';

import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type PathOption<Operation> = Operation extends { parameters: { path: infer Parameters } }
  ? { path: Parameters }
  : { path?: never };

type QueryOption<Operation> = Operation extends { parameters: { query: infer Parameters } }
  ? { query: Parameters }
  : Operation extends { parameters: { query?: infer Parameters } }
    ? { query?: Parameters }
    : { query?: never };

type BodyOption<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Body } ? Body : FormData }
  : { body?: never };

export type TransferOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'onUploadProgress'>;

type RequestOptions<Operation> = PathOption<Operation> &
  QueryOption<Operation> &
  BodyOption<Operation> &
  TransferOptions;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends {
      content: { 'application/json': infer Body };
    }
    ? Body
    : void
  : never;

/** `options` can be omitted when the operation has no required parameter and no body. */
type RequestArguments<Operation> =
  object extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];

/**
 * One method for each HTTP verb, typed from the OpenAPI file. Each resolves to the response body
 * and rejects with an `ApiError`: `api.delete('/homes/{homeId}', { path: { homeId } })`.
 */
export type ApiClient = {
  [Method in HttpMethod]: <Path extends PathWith<Method>>(
    path: Path,
    ...options: RequestArguments<paths[Path][Method]>
  ) => Promise<ResponseBody<paths[Path][Method]>>;
};
