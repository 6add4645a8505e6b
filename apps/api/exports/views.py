from uuid import UUID

from django.http import FileResponse
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.errors import ApiError, ErrorCode
from core.openapi import document_operation
from core.serializers import serialize_output
from exports import services
from exports.serializers import AccountDataSerializer, DataExportSerializer


class ExportListView(APIView):
    @document_operation(
        "requestDataExport", responses={202: DataExportSerializer}, errors=[ErrorCode.RATE_LIMITED]
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Start an export of the account's data."""
        export = services.request_export(user=request.user)
        return Response(serialize_output(DataExportSerializer, export), status=202)


class ExportView(APIView):
    @document_operation(
        "getDataExport", responses={200: DataExportSerializer}, errors=[ErrorCode.NOT_FOUND]
    )
    def get(self, request: AuthenticatedRequest, export_id: UUID) -> Response:
        """Return an export's status."""
        export = services.get_export(user=request.user, export_id=export_id)
        return Response(serialize_output(DataExportSerializer, export))


class ExportFileView(APIView):
    @document_operation(
        "downloadDataExport",
        responses={200: AccountDataSerializer},
        errors=[ErrorCode.NOT_FOUND, ErrorCode.EXPORT_NOT_READY],
    )
    def get(self, request: AuthenticatedRequest, export_id: UUID) -> FileResponse:
        """Download a ready export, within 24 hours of its request."""
        export = services.get_export(user=request.user, export_id=export_id)
        if not export.file:
            raise ApiError(ErrorCode.EXPORT_NOT_READY)
        return FileResponse(export.file.open(), as_attachment=True, filename="offhand-account.json")
