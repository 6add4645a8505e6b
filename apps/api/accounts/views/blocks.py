from uuid import UUID

from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.serializers import BlockListSerializer
from accounts.services import blocks
from core.errors import ErrorCode
from core.openapi import document_operation
from core.serializers import serialize_output


class BlockListView(APIView):
    @document_operation("listBlocks", responses={200: BlockListSerializer})
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the blocked users, newest first."""
        block_list = {"blocks": blocks.list_blocks(user=request.user)}
        return Response(serialize_output(BlockListSerializer, block_list))


class BlockView(APIView):
    @document_operation("blockUser", responses={204: None}, errors=[ErrorCode.NOT_FOUND])
    def put(self, request: AuthenticatedRequest, user_id: UUID) -> Response:
        """Block a sender and decline their pending shares."""
        blocks.block_user(user=request.user, blocked_id=user_id)
        return Response(status=204)

    @document_operation("unblockUser", responses={204: None}, errors=[ErrorCode.NOT_FOUND])
    def delete(self, request: AuthenticatedRequest, user_id: UUID) -> Response:
        """Remove a block, if there is one."""
        blocks.unblock_user(user=request.user, blocked_id=user_id)
        return Response(status=204)
