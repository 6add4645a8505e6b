from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.serializers import (
    MatchUsersSerializer,
    PushTokenSerializer,
    UpdateUserSerializer,
    UserMatchListSerializer,
    UserSerializer,
)
from accounts.services import deletion, matching, sessions, users
from core.errors import ErrorCode
from core.openapi import document_operation
from core.serializers import serialize_output, validate_input


class CurrentUserView(APIView):
    @document_operation("getCurrentUser", responses={200: UserSerializer})
    def get(self, request: AuthenticatedRequest) -> Response:
        """Return the signed-in user's profile."""
        return Response(serialize_output(UserSerializer, request.user))

    @document_operation(
        "updateCurrentUser", body=UpdateUserSerializer, responses={200: UserSerializer}
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        """Set the display name."""
        body = validate_input(UpdateUserSerializer, request.data)
        users.set_display_name(user=request.user, **body)
        return Response(serialize_output(UserSerializer, request.user))

    @document_operation("deleteAccount", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Close the user's open shares, revoke every session and erase personal data."""
        deletion.delete_account(user=request.user)
        return Response(status=204)


class OtherSessionsView(APIView):
    @document_operation("signOutOtherSessions", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Revoke every session of the user except the current one."""
        sessions.revoke_other_sessions(session=request.auth)
        return Response(status=204)


class PushTokenView(APIView):
    @document_operation("setPushToken", body=PushTokenSerializer, responses={204: None})
    def put(self, request: AuthenticatedRequest) -> Response:
        """Attach the device's push token to the current session."""
        body = validate_input(PushTokenSerializer, request.data)
        sessions.set_push_token(session=request.auth, **body)
        return Response(status=204)


class MatchUsersView(APIView):
    @document_operation(
        "matchUsers",
        body=MatchUsersSerializer,
        responses={200: UserMatchListSerializer},
        errors=[ErrorCode.RATE_LIMITED],
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Find accounts by identifier. Unknown and invalid identifiers are omitted."""
        body = validate_input(MatchUsersSerializer, request.data)
        user_ids = matching.match_identifiers(user=request.user, **body)
        matches = [
            {"identifier": identifier, "user_id": user_id}
            for identifier, user_id in user_ids.items()
        ]
        return Response(serialize_output(UserMatchListSerializer, {"matches": matches}))
