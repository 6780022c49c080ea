import re
from urllib.parse import parse_qsl, urlencode, urlsplit

MAX_URL_LENGTH = 2000
TRACKING_PARAMETER = re.compile(
    r"(utm|at|ns|mc|guce)_.*|(fb|g|d|ms|y)clid|(cmp|nc|oc|sm|site|ta)id|"
    r"_*source|campaign|cmp|emc|feedtype|ftcamp|guccounter|ito|mod|partner|ref|rss|srnd|"
    r"src|\.tsrc|traffic_source|yptr",
    re.IGNORECASE,
)


def is_web_url(url: str) -> bool:
    """Report whether `url` is an absolute http or https address without credentials."""
    if len(url) > MAX_URL_LENGTH or not url.isprintable():
        return False
    try:
        parts = urlsplit(url)
    except ValueError:
        return False
    return (
        url.lower().startswith(("http://", "https://"))
        and bool(parts.hostname)
        and parts.username is None
    )


def normalize_url(url: str) -> str:
    """Return `url` without scheme, `www.`, fragment, trailing slash or tracking parameters."""
    parts = urlsplit(url)
    parameters = sorted(
        (name, value)
        for name, value in parse_qsl(parts.query, keep_blank_values=True)
        if not TRACKING_PARAMETER.fullmatch(name)
    )
    host = parts.netloc.lower().removeprefix("www.")
    return f"{host}{parts.path.rstrip('/')}?{urlencode(parameters)}"
