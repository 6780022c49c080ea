"""Stands in for the operator's Terms and Privacy pages."""

from flask import Blueprint

blueprint = Blueprint("legal", __name__, url_prefix="/legal")


@blueprint.get("/<any(terms, privacy):page_name>")
def get_legal_page(page_name: str) -> str:
    return (
        '<!doctype html><meta name="viewport" content="width=device-width">'
        '<body style="font:17px/1.5 system-ui;margin:24px;background:#fff">'
        f"<h1>{page_name.title()}</h1>"
        f"<p>In production this is the page at {page_name.upper()}_URL.</p>"
    )
