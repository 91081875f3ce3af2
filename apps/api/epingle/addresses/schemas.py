from pydantic import Field

from epingle.schemas import ApiModel


class AddressResult(ApiModel):
    label: str = Field(description="The full line, with the postcode and the town.")
    address: str = Field(description="What an event stores: no postcode, and a town outside Paris.")
    postcode: str
    lat: float
    lng: float
    is_approximate: bool = Field(description="True unless the index holds this exact address.")
