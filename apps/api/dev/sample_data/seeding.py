"""Insertion of a fictional Fashion Week that starts today, through the editor's services."""

import asyncio
from dataclasses import replace
from datetime import date, datetime, time, timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.fake_clock import FakeClock
from dev.sample_data.definitions import BRANDS, EVENTS, SampleEvent
from dev.sample_data.posters.rendering import render_logo, render_poster
from dev.sample_data.requests import (
    build_brand_request,
    build_event_request,
    get_brand_id,
    get_event_id,
)
from epingle.brands.models import Brand
from epingle.brands.service import create_brand
from epingle.clock import PARIS_TIME_ZONE
from epingle.context import AppContext
from epingle.events.editor_service import cancel_event, create_event, end_past_events, publish_event
from epingle.events.models import Event
from epingle.images.service import store_image

# The number of days, from the seed date, on which a sample event is ongoing at every hour.
COVERED_DAY_COUNT = 7


def get_paris_date(context: AppContext) -> date:
    return context.clock.now().astimezone(PARIS_TIME_ZONE).date()


async def store_poster(context: AppContext, event: SampleEvent) -> str | None:
    if event.poster is None:
        return None
    renditions = await asyncio.to_thread(render_poster, event.poster, event.brand)
    return await store_image(context.settings.media_directory, renditions)


async def create_missing_brands(context: AppContext, db_session: AsyncSession) -> None:
    for brand in BRANDS:
        if await db_session.get(Brand, get_brand_id(brand.name)) is None:
            logo = render_logo(brand.name, brand.logo_palette)
            logo_url = await store_image(context.settings.media_directory, logo)
            await create_brand(context, db_session, build_brand_request(brand, logo_url))


async def create_sample_data(context: AppContext) -> None:
    """Insert the sample week as of today's midnight, so statuses depend on the date alone."""
    today = get_paris_date(context)
    midnight_clock = FakeClock()
    midnight_clock.set_time(datetime.combine(today, time.min, PARIS_TIME_ZONE))
    context = replace(context, clock=midnight_clock)
    poster_urls = await asyncio.gather(*(store_poster(context, sample) for sample in EVENTS))
    async with context.session_factory.begin() as db_session:
        await create_missing_brands(context, db_session)
        for sample, poster_url in zip(EVENTS, poster_urls, strict=True):
            request = build_event_request(sample, today, poster_url)
            event = await create_event(context, db_session, request)
            if sample.status != "draft":
                await publish_event(context, db_session, event.id)
            if sample.status == "cancelled":
                await cancel_event(context, db_session, event.id)
    await end_past_events(context)


async def ensure_current_sample_data(context: AppContext) -> None:
    """Add a sample week unless an earlier one covers today. No existing row is deleted."""
    today = get_paris_date(context)
    seed_dates = [today - timedelta(days=offset) for offset in range(COVERED_DAY_COUNT)]
    event_ids = [get_event_id(sample, seed_date) for sample in EVENTS for seed_date in seed_dates]
    async with context.session_factory() as db_session:
        is_current = await db_session.scalar(select(exists().where(Event.id.in_(event_ids))))
    if not is_current:
        await create_sample_data(context)
