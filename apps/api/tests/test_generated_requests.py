"""Schemathesis over every operation, with valid and invalid input, for each role."""

import asyncio

import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.reset import delete_all_rows
from tests.auth.helpers import request_sign_in_token
from tests.factories import (
    REFERENCE_TIME,
    create_auth_headers,
    create_brand,
    create_event,
    create_user,
)

EXAMPLES_PER_OPERATION = 10
TIMEOUT_SECONDS = 60
DELETE_DRAFT_LABEL = "DELETE /editor/events/{event_id}"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


async def create_valid_values(context, client, mailer, headers, image_url, event_status):
    """Store one row of each kind, and return valid values by parameter or field name."""
    brand = await create_brand(context, updated_at=REFERENCE_TIME)
    event = await create_event(context, brand=brand, status=event_status, updated_at=REFERENCE_TIME)
    values = {"brandId": str(brand.id)}
    preview = await client.get("/optins/preview", params=values, headers=headers)
    values["previewHash"] = preview.json()["previewHash"]
    opt_in = await client.post("/optins", json=values, headers=headers)
    return values | {
        "brand_id": str(brand.id),
        "event_id": str(event.id),
        "optInId": opt_in.json()["id"],
        "token": await request_sign_in_token(client, mailer),
        "updatedAt": REFERENCE_TIME.isoformat(),
        "email": "camille@example.com",
        "contactEmail": brand.contact_email,
        "kind": brand.message_kinds[0],
        "messageKinds": brand.message_kinds,
        "logoUrl": image_url,
        "posterUrl": image_url,
        "entryUrl": "www.example.com/rsvp",
        "priceMax": None,
        "address": event.address,
        "lat": event.lat,
        "lng": event.lng,
        "postcode": event.postcode,
        "sessions": [{"start": "2027-03-03T11:00:00Z", "end": "2027-03-03T19:00:00Z"}],
    }


def apply_valid_values(case, valid_values):
    for parameters in (case.path_parameters, case.query):
        for name in valid_values.keys() & set(parameters):
            parameters[name] = valid_values[name]
    if case.media_type == "application/json" and isinstance(case.body, dict):
        case.body = case.body | valid_values


def check_operation(operation, base_url, headers_per_role, valid_values):
    """Validate the responses to generated requests, and return their status codes."""
    status_codes = set()

    def check_case(case, generated_names):
        apply_valid_values(
            case, {name: valid_values[name] for name in valid_values.keys() - generated_names}
        )
        for headers in headers_per_role:
            response = case.call_and_validate(
                base_url, headers=headers, checks=CHECKS, timeout=TIMEOUT_SECONDS
            )
            status_codes.add(response.status_code)

    def run_examples(example_count, cases, generated_names):
        options = settings(max_examples=example_count, suppress_health_check=list(HealthCheck))
        options(given(cases, generated_names)(check_case))()

    # The simplest request with only valid values runs first, before any other changes the rows.
    run_examples(1, operation.as_strategy(), st.just(set()))
    run_examples(
        EXAMPLES_PER_OPERATION,
        st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode]),
        st.sets(st.sampled_from(sorted(valid_values)), max_size=2),
    )
    return status_codes


async def test_responses_match_the_schema_and_are_never_5xx(
    app, context, client, mailer, server_port, image_url
):
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    schema = schemathesis.openapi.from_dict(app.openapi(), config=config)
    base_url = f"http://127.0.0.1:{server_port}"
    refused_operations = set()

    for operation in [result.ok() for result in schema.get_all_operations()]:
        await delete_all_rows(context)
        member = await create_user(context, email="lea@example.com")
        editor = await create_user(context, email="editor@example.com", role="editor")
        editor_headers = create_auth_headers(context, editor)
        headers_per_role = [{}, create_auth_headers(context, member), editor_headers]
        event_status = "draft" if operation.label == DELETE_DRAFT_LABEL else "published"
        valid_values = await create_valid_values(
            context, client, mailer, editor_headers, image_url, event_status
        )
        status_codes = await asyncio.to_thread(
            check_operation, operation, base_url, headers_per_role, valid_values
        )
        if min(status_codes) >= 400:
            refused_operations.add(operation.label)

    assert not refused_operations, "Every operation must accept at least one request"
