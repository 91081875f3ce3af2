from uuid import UUID

from epingle.schemas import ApiModel


class PublicBrand(ApiModel):
    """The brand fields that may leave the editor routes."""

    id: UUID
    name: str
    logo_url: str | None
    active: bool
