import { ERROR_STATUS } from "@nhip/shared/api/errors";
import { RESOURCE_NAMES } from "@nhip/shared/records/resources";
import { z } from "zod";
import { version } from "../../package.json";
import { publicRoute, type Route } from "./route";

type Schema = z.core.JSONSchema.JSONSchema;

const errorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
});

/** Replies are described by their input side too: no transform here changes a value's type. */
function schemaOf(type: z.ZodType): Schema {
  const { $schema: _, ...schema } = z.toJSONSchema(type, { io: "input", unrepresentable: "any" });
  return schema;
}

function asJson(schema: object): object {
  return { "application/json": { schema } };
}

function parametersOf({ path, query, method, isPublic }: Route): object[] {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: "path",
    required: true,
    schema: name === "id" ? { type: "string", format: "uuid" } : { type: "string" },
  }));
  const { properties = {}, required = [] } = query ? schemaOf(query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: "query",
    required: required.includes(name),
    schema,
  }));
  const key = { name: "Idempotency-Key", in: "header", schema: { type: "string", maxLength: 200 } };
  const takesKey =
    method !== "GET" && !isPublic && RESOURCE_NAMES.some((type) => path.split("/")[1] === type);
  return [...inPath, ...inQuery, ...(takesKey ? [key] : [])];
}

function operationOf(route: Route): object {
  const { summary, path, body, bodyMediaType, reply, mediaType, isPublic } = route;
  const content = reply ? asJson(schemaOf(reply)) : mediaType && { [mediaType]: {} };
  const sent = body ? asJson(schemaOf(body)) : bodyMediaType && { [bodyMediaType]: {} };
  const errors = Object.values(ERROR_STATUS).map((status) => [
    status,
    { $ref: "#/components/responses/Error" },
  ]);
  return {
    summary,
    tags: [path.split("/")[1]],
    security: isPublic ? [] : [{ token: [] }],
    parameters: parametersOf(route),
    requestBody: sent && { required: true, content: sent },
    responses: {
      [content ? (route.status ?? 200) : 204]: { description: "Success", content },
      ...Object.fromEntries(errors),
    },
  };
}

function describe(routes: Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    (paths[path] ??= {})[route.method.toLowerCase()] = operationOf(route);
  }
  return {
    openapi: "3.1.0",
    info: { title: "Nhịp", version },
    servers: [{ url: "/api" }],
    paths,
    components: {
      securitySchemes: { token: { type: "http", scheme: "bearer" } },
      responses: { Error: { description: "Refused", content: asJson(schemaOf(errorReply)) } },
    },
  };
}

export function openApiRoute(routes: Route[]): Route {
  let json: string | undefined;
  return publicRoute({
    method: "GET",
    path: "/openapi.json",
    summary: "This description",
    handle: () => (json ??= JSON.stringify(describe(routes))),
  });
}
