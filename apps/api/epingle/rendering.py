"""Jinja rendering for the server's pages and emails."""

import secrets

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from epingle.language import Language, UserMessage

environment = Environment(
    loader=PackageLoader("epingle"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, language: Language, **variables: object) -> str:
    """Render a template, in which `t(en, fr)` returns the text for `language`."""

    def translate_text(en: str, fr: str) -> str:
        return UserMessage(en, fr).get_text(language)

    template = environment.get_template(template_name)
    return template.render(language=language, t=translate_text, **variables)


def render_page(
    template_name: str, language: Language, *, status_code: int = 200, **variables: object
) -> HTMLResponse:
    """Render an HTML page. Only scripts that carry the `script_nonce` variable may run."""
    script_nonce = secrets.token_urlsafe(16)
    html = render_template(template_name, language, script_nonce=script_nonce, **variables)
    policy = (
        "default-src 'none'; img-src 'self' data:; font-src 'self'; style-src 'unsafe-inline'; "
        f"script-src 'nonce-{script_nonce}'; form-action 'self'; frame-ancestors 'none'"
    )
    return HTMLResponse(
        html, status_code, {"Content-Security-Policy": policy, "Referrer-Policy": "no-referrer"}
    )
