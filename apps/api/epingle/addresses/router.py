from typing import Annotated

from fastapi import APIRouter, Depends, Query

from epingle.addresses.schemas import AddressResult
from epingle.addresses.service import find_addresses
from epingle.auth.dependencies import require_editor
from epingle.context import DbSession

MAX_QUERY_LENGTH = 200

router = APIRouter(
    prefix="/editor/addresses", tags=["editor"], dependencies=[Depends(require_editor)]
)


@router.get("")
async def search_addresses(
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)], db_session: DbSession
) -> list[AddressResult]:
    return await find_addresses(db_session, q)
