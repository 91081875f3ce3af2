from typing import Annotated

from pydantic import Field

from epingle.language import Language
from epingle.schemas import SINGLE_LINE, ApiModel


class UserUpdateRequest(ApiModel):
    """An omitted field keeps its value. A blank or null `firstName` clears it."""

    first_name: Annotated[str, Field(max_length=100), SINGLE_LINE] | None = None
    language: Language | None = None
