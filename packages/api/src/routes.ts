import type { components, paths } from "./generated/schema";

export type Schemas = components["schemas"];

type Method = "get" | "post" | "put" | "patch" | "delete";
type JsonContent<Body> = { content: { "application/json": Body } };

/** A method and a path template of openapi.json, such as "GET /fields/{fieldId}". */
export type Route = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends { responses: unknown }
      ? `${Uppercase<M>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<R extends Route> = R extends `${infer M} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<M> & Method]
  : never;

type ParameterInput<Op> = Op extends {
  parameters: infer Groups extends { path?: unknown; query?: unknown };
}
  ? Pick<Groups, "path" | "query">
  : never;

type BodyInput<Op> = Op extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: never };

export type RequestInput<R extends Route> = ParameterInput<Operation<R>> & BodyInput<Operation<R>>;

/** The input is optional where the route requires no parameter and no body. */
export type RequestArguments<R extends Route, Options> =
  object extends RequestInput<R>
    ? [input?: RequestInput<R>, options?: Options]
    : [input: RequestInput<R>, options?: Options];

type ResponseContent<Response> = Response extends JsonContent<infer Body> ? Body : null;

export type ResponseBody<R extends Route> =
  Operation<R> extends { responses: infer Responses }
    ? ResponseContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

/** The input of any route, for code that handles requests without knowing which they are. */
export interface AnyRequestInput {
  path?: Record<string, string | number>;
  query?: object;
  body?: object;
}

export function resolveRoute(
  route: string,
  path: AnyRequestInput["path"],
): { method: string; url: string } {
  const [method = "", template = ""] = route.split(" ");
  const url = template.replace(/\{(\w+)\}/g, (_match, name: string) => {
    const value = path?.[name];
    if (value === undefined) throw new Error(`Route ${route} requires the path parameter ${name}`);
    return encodeURIComponent(value);
  });
  return { method, url };
}
