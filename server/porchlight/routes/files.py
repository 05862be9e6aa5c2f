from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import FileResponse

from porchlight.routes.access import CurrentMember
from porchlight.routes.dependencies import AppDatabase, AppGateways, AppSettings, ReadConnection
from porchlight.routes.responses import send_create_result
from porchlight.routes.upload_form import UPLOAD_REQUEST_BODY, UploadForm
from porchlight.schemas.files import FileRead, FileSize
from porchlight.services.files import file_access, uploads

router = APIRouter(prefix="/files", tags=["files"])

DOWNLOAD_HEADERS = {"X-Content-Type-Options": "nosniff"}


@router.post("", status_code=201, openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def upload_file(
    member: CurrentMember,
    upload: UploadForm,
    database: AppDatabase,
    settings: AppSettings,
    gateways: AppGateways,
    response: Response,
) -> FileRead:
    result = await uploads.upload_file(
        database, settings, gateways.file_storage, member, file_id=upload.file_id, content=upload.content
    )
    return send_create_result(response, result)


@router.get("/{file_id}", response_class=FileResponse)
async def download_file(
    file_id: UUID,
    connection: ReadConnection,
    member: CurrentMember,
    gateways: AppGateways,
    size: FileSize = FileSize.ORIGINAL,
) -> FileResponse:
    download = await file_access.get_download(connection, member, file_id=file_id, size=size)
    return FileResponse(
        gateways.file_storage.get_path(download.storage_key),
        media_type=download.mime_type,
        filename=download.filename,
        headers=DOWNLOAD_HEADERS,
    )
