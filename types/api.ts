import type { paths } from './api.generated';

type JsonContent<Body> = { content: { 'application/json': Body } };

/** The JSON request body of a route, such as `RequestBody<'/agents', 'post'>`. */
export type RequestBody<
  Path extends keyof paths,
  Method extends keyof paths[Path],
> = paths[Path][Method] extends { requestBody: JsonContent<infer Body> } ? Body : never;

/** The JSON body of a route's 200 response, such as `ResponseBody<'/agents', 'get'>`. */
export type ResponseBody<
  Path extends keyof paths,
  Method extends keyof paths[Path],
> = paths[Path][Method] extends { responses: { 200: JsonContent<infer Body> } } ? Body : never;
