from uuid import UUID

from dosefolio.schemas import ApiModel


class StoredPage(ApiModel):
    storage_key: UUID
