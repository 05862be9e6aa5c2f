from pathlib import Path
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import FileResponse, StreamingResponse

from porchlight.routes.access import CurrentCaller, CurrentMember
from porchlight.routes.dependencies import AppDatabase, AppGateways, PageParameters, ReadConnection
from porchlight.routes.files import DOWNLOAD_HEADERS
from porchlight.schemas.base import Page
from porchlight.schemas.privacy import ExportFilesRead, StoredExportRead
from porchlight.services.export import downloads, stored

router = APIRouter(prefix="/me", tags=["privacy"])

ZIP_MEDIA_TYPE = "application/zip"
ZIP_HEADERS = DOWNLOAD_HEADERS | {"Content-Disposition": 'attachment; filename="porchlight-export.zip"'}


class ZipResponse(StreamingResponse):
    media_type = ZIP_MEDIA_TYPE


def send_stored_export(path: Path) -> FileResponse:
    return FileResponse(path, media_type=ZIP_MEDIA_TYPE, headers=ZIP_HEADERS)


@router.get("/export", response_class=ZipResponse)
async def download_export(caller: CurrentCaller, database: AppDatabase, gateways: AppGateways) -> Response:
    download = await downloads.prepare_download(database, gateways.file_storage, caller)
    if isinstance(download, Path):
        return send_stored_export(download)
    return ZipResponse(download, headers=ZIP_HEADERS)


@router.get("/export/files")
async def measure_export_files(connection: ReadConnection, member: CurrentMember) -> ExportFilesRead:
    return await downloads.measure_files(connection, member)


@router.get("/stored-exports")
async def list_stored_exports(
    connection: ReadConnection, caller: CurrentCaller, page: PageParameters
) -> Page[StoredExportRead]:
    return await stored.list_exports(connection, user_id=caller.user_id, page=page)


@router.get("/stored-exports/{export_id}", response_class=ZipResponse)
async def download_stored_export(
    export_id: UUID, connection: ReadConnection, caller: CurrentCaller, gateways: AppGateways
) -> Response:
    storage_key = await stored.get_storage_key(connection, user_id=caller.user_id, export_id=export_id)
    return send_stored_export(gateways.file_storage.get_path(storage_key))
