from uuid import UUID

from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.errors import ErrorCode
from core.openapi import document_operation
from core.serializers import serialize_output, validate_input
from shares import feed
from shares.serializers import (
    CreateShareSerializer,
    SharePageQuerySerializer,
    SharePageSerializer,
    ShareSerializer,
    UpdateShareSerializer,
)
from shares.services import creation, updates

UPDATE_ERRORS = [
    ErrorCode.WRONG_ROLE,
    ErrorCode.NOT_FOUND,
    ErrorCode.RECIPIENT_NOT_FOUND,
    ErrorCode.WRONG_STATE,
]


class ShareListView(APIView):
    @document_operation(
        "listShares", query=SharePageQuerySerializer, responses={200: SharePageSerializer}
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the sent and received shares that changed after `since`, oldest change first."""
        query = validate_input(SharePageQuerySerializer, request.query_params)
        page = feed.read_feed_page(user=request.user, **query)
        return Response(serialize_output(SharePageSerializer, page))

    @document_operation(
        "createShare",
        body=CreateShareSerializer,
        responses={200: ShareSerializer, 201: ShareSerializer},
        errors=[
            ErrorCode.RECIPIENT_IS_SENDER,
            ErrorCode.RECIPIENT_NOT_FOUND,
            ErrorCode.SHARE_ID_CONFLICT,
            ErrorCode.TOO_MANY_PENDING_SHARES,
            ErrorCode.RATE_LIMITED,
        ],
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Send a task. Repeating an `id` returns the current share with 200 and sends no push."""
        body = validate_input(CreateShareSerializer, request.data)
        share, is_new = creation.create_share(sender=request.user, **body)
        return Response(serialize_output(ShareSerializer, share), status=201 if is_new else 200)


class ShareView(APIView):
    @document_operation(
        "updateShare",
        body=UpdateShareSerializer,
        responses={200: ShareSerializer},
        errors=UPDATE_ERRORS,
    )
    def patch(self, request: AuthenticatedRequest, share_id: UUID) -> Response:
        """Change the status, or as the sender edit an open share."""
        body = validate_input(UpdateShareSerializer, request.data)
        if "status" in body:
            share = updates.change_status(actor=request.user, share_id=share_id, **body)
        else:
            share = updates.edit_share(actor=request.user, share_id=share_id, **body)
        return Response(serialize_output(ShareSerializer, share))


class RemindView(APIView):
    @document_operation(
        "remindRecipient",
        responses={200: ShareSerializer},
        errors=[*UPDATE_ERRORS, ErrorCode.REMIND_TOO_SOON],
    )
    def post(self, request: AuthenticatedRequest, share_id: UUID) -> Response:
        """Notify the recipient of an open share again, at most once an hour."""
        share = updates.remind_recipient(actor=request.user, share_id=share_id)
        return Response(serialize_output(ShareSerializer, share))
