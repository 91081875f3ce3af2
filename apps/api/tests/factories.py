"""Functions that insert valid rows. Keyword arguments override column values."""

from datetime import datetime, timedelta

from epingle.auth.models import User
from epingle.auth.session_tokens import create_session_token
from epingle.brands.models import Brand
from epingle.events.models import Event, EventSession
from epingle.events.revision import record_public_change

# A Tuesday, 12:20 in Paris. The `clock` fixture starts here.
REFERENCE_TIME = datetime.fromisoformat("2027-03-02T12:20:00+01:00")


async def insert_row(context, row):
    async with context.session_factory.begin() as db_session:
        db_session.add(row)
    return row


async def create_user(context, **columns):
    return await insert_row(context, User(created_at=context.clock.now(), **columns))


def create_auth_headers(context, user):
    return {"Authorization": f"Bearer {create_session_token(context, user.auth_id)}"}


async def create_brand(context, **columns):
    defaults = {
        "name": "Maison Lune",
        "contact_email": "contact@lune.example.com",
        "message_kinds": ["event_invitations", "private_sales"],
        "sample_subject": "Welcome to Maison Lune",
        "sample_body": "You will be first to hear about our next archive sale.",
        "active": True,
        "updated_at": context.clock.now(),
    }
    return await insert_row(context, Brand(**(defaults | columns)))


async def create_event(context, *, brand=None, sessions=None, **columns):
    """Insert a published event. `sessions` is a list of (start, end) datetimes."""
    brand = brand or await create_brand(context)
    if sessions is None:
        sessions = [(REFERENCE_TIME + timedelta(hours=1), REFERENCE_TIME + timedelta(hours=3))]
    defaults = {
        "brand_id": brand.id,
        "title_en": "Lune Archive Sale",
        "type": "sample_sale",
        "category": "womenswear",
        "entry": "open",
        "entry_details": "",
        "perks": [],
        "price_min": 0,
        "poster_url": f"/media/{'0' * 32}.webp",
        "address": "64 rue de Turenne",
        "lat": 48.8596,
        "lng": 2.3646,
        "postcode": "75003",
        "description_en": "",
        "status": "published",
        "updated_at": context.clock.now(),
        "sessions": [EventSession(start=start, end=end) for start, end in sessions],
    }
    event = Event(**(defaults | columns))
    async with context.session_factory.begin() as db_session:
        db_session.add(event)
        await db_session.flush()
        await record_public_change(db_session, Event.id == event.id)
    return event
