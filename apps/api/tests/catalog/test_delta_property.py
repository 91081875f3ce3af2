from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.reset import delete_all_rows
from epingle.events.serialization import json_by_cache_key
from tests.catalog.helpers import fetch_catalog, rename_brand, update_event
from tests.factories import create_brand, create_event

INITIAL_STATUSES = ("published", "draft", "published", "cancelled")

# Each step is (event index, change, whether the client then requests a delta).
STEPS = st.lists(
    st.tuples(
        st.integers(0, len(INITIAL_STATUSES) - 1),
        st.sampled_from(["published", "cancelled", "ended", "title", "brand_name"]),
        st.booleans(),
    ),
    min_size=1,
    max_size=12,
)


async def apply_change(context, event, change, text):
    if change == "title":
        await update_event(context, event, title_en=text)
    elif change == "brand_name":
        await rename_brand(context, event.brand_id, text)
    else:
        await update_event(context, event, status=change)


async def synchronize_catalog(client, catalog):
    delta = await fetch_catalog(client, sinceRevision=catalog["revision"])
    assert not delta["isFull"]
    events_by_id = {event["id"]: event for event in catalog["events"] + delta["events"]}
    remaining_ids = sorted(events_by_id.keys() - delta["removedIds"])
    events = [events_by_id[event_id] for event_id in remaining_ids]
    return catalog | {"revision": delta["revision"], "events": events}


@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(steps=STEPS)
async def test_any_series_of_deltas_equals_a_full_download(context, client, steps):
    await delete_all_rows(context)
    brands = [await create_brand(context), await create_brand(context)]
    events = [
        await create_event(context, brand=brands[index // 2], status=status)
        for index, status in enumerate(INITIAL_STATUSES)
    ]
    catalog = await fetch_catalog(client)

    for step_index, (event_index, change, is_synchronized) in enumerate(steps):
        await apply_change(context, events[event_index], change, f"Step {step_index}")
        if is_synchronized:
            catalog = await synchronize_catalog(client, catalog)
    catalog = await synchronize_catalog(client, catalog)

    json_by_cache_key.clear()
    assert catalog == await fetch_catalog(client)
