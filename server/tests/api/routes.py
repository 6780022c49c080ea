"""Lists the API's routes with sample path arguments."""

from uuid import uuid4

from werkzeug.routing import IntegerConverter, UUIDConverter

SAMPLE_VALUE_BY_CONVERTER = {UUIDConverter: str(uuid4()), IntegerConverter: 1}


def list_routes(app):
    """Yield the method, the rule and a matching path of every route."""
    for rule in app.url_map.iter_rules():
        arguments = {
            name: SAMPLE_VALUE_BY_CONVERTER.get(type(converter), "AAPL")
            for name, converter in rule._converters.items()
        }
        path = app.url_map.bind("").build(rule.endpoint, arguments)
        for method in sorted(rule.methods - {"HEAD", "OPTIONS"}):
            yield method, rule.rule, path
