"""The sign-in link's landing page, and the files that associate this host with the app."""

from typing import Any

from fastapi import APIRouter, HTTPException, Request
from fastapi.responses import HTMLResponse

from epingle.context import Context
from epingle.language import get_request_language
from epingle.rendering import render_page

router = APIRouter(include_in_schema=False)

APP_LINK_PATHS = ("/sign-in", "/share/*")


@router.get("/sign-in")
async def get_sign_in_page(request: Request, context: Context) -> HTMLResponse:
    return render_page(
        "auth/sign_in_page.html",
        get_request_language(request),
        app_link_url=context.settings.app_link_url,
    )


@router.get("/.well-known/apple-app-site-association")
async def get_apple_app_site_association(context: Context) -> dict[str, Any]:
    app_id = context.settings.ios_app_id
    if app_id is None:
        raise HTTPException(404, "IOS_APP_ID is not set")
    components = [{"/": path} for path in APP_LINK_PATHS]
    return {"applinks": {"details": [{"appIDs": [app_id], "components": components}]}}


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(context: Context) -> list[dict[str, Any]]:
    settings = context.settings
    if settings.android_package_name is None or settings.android_cert_sha256 is None:
        raise HTTPException(404, "ANDROID_PACKAGE_NAME or ANDROID_CERT_SHA256 is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": [settings.android_cert_sha256],
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
