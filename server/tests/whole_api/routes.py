import re
from dataclasses import dataclass

from fastapi.routing import iter_route_contexts

CASCADING_DELETIONS = {"DELETE /agents/{agent_id}"}


@dataclass(frozen=True)
class Route:
    method: str
    path: str

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def parameter_names(self):
        return re.findall(r"\{(\w+)\}", self.path)

    @property
    def is_admin(self):
        return self.path.startswith("/admin/")


def list_routes(app):
    """List every route, also those that the OpenAPI document omits. Deletions come last, children first."""
    routes = [
        Route(method, context.path)
        for context in iter_route_contexts(app.routes)
        for method in context.methods
    ]
    return sorted(routes, key=lambda route: (route.method == "DELETE", str(route) in CASCADING_DELETIONS))


def resolve_references(schema, document):
    if isinstance(schema, list):
        return [resolve_references(item, document) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return resolve_references(document["components"]["schemas"][schema["$ref"].split("/")[-1]], document)
    return {key: resolve_references(value, document) for key, value in schema.items()}


def get_input_schemas(app, route):
    """Return the JSON schemas of the route's `path`, `query` and, if it has a JSON body, `body`."""
    document = app.openapi()
    operation = document["paths"].get(route.path, {}).get(route.method.lower(), {})
    schemas = {
        location: {"type": "object", "properties": {}, "required": []} for location in ("path", "query")
    }
    for parameter in operation.get("parameters", []):
        schemas[parameter["in"]]["properties"][parameter["name"]] = parameter["schema"]
        if parameter["required"]:
            schemas[parameter["in"]]["required"].append(parameter["name"])
    if content := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        schemas["body"] = content["schema"]
    return resolve_references(schemas, document)
