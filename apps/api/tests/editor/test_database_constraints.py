from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from tests.factories import REFERENCE_TIME, create_brand, create_event


@pytest.mark.parametrize(
    ("columns", "constraint_name"),
    [
        ({"title_en": ""}, "title_is_present"),
        ({"type": "concert"}, "type_is_valid"),
        ({"entry": "password"}, "entry_is_valid"),
        ({"status": "archived"}, "status_is_valid"),
        ({"price_min": -1}, "price_is_ordered"),
        ({"price_min": 20, "price_max": 10}, "price_is_ordered"),
        ({"postcode": None}, "location_is_complete"),
        ({"lat": 45.76, "lng": 4.84}, "location_is_in_paris"),
        ({"postcode": "69002"}, "location_is_in_paris"),
        ({"poster_url": None}, "public_event_is_complete"),
        ({"lat": None, "lng": None, "postcode": None}, "public_event_is_complete"),
    ],
)
async def test_database_rejects_invalid_event(context, columns, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        await create_event(context, **columns)


@pytest.mark.parametrize("duration", [timedelta(), timedelta(hours=24, seconds=1)])
async def test_database_rejects_invalid_session_duration(context, duration):
    with pytest.raises(IntegrityError, match="duration_is_valid"):
        await create_event(context, sessions=[(REFERENCE_TIME, REFERENCE_TIME + duration)])


async def test_database_rejects_brand_without_name(context):
    with pytest.raises(IntegrityError, match="name_is_present"):
        await create_brand(context, name="")
