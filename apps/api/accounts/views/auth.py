from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.serializers import SessionTokenSerializer, SignInCodeSerializer, VerifyCodeSerializer
from accounts.services import sessions, sign_in
from accounts.tokens import ActiveSession, issue_token
from core.client_address import get_client_address
from core.errors import ErrorCode
from core.openapi import document_operation
from core.serializers import serialize_output, validate_input
from core.views import PublicView


class RequestCodeView(PublicView):
    @document_operation(
        "requestSignInCode",
        body=SignInCodeSerializer,
        responses={204: None},
        errors=[ErrorCode.PHONE_SIGN_IN_UNAVAILABLE, ErrorCode.RATE_LIMITED],
        is_public=True,
    )
    def post(self, request: Request) -> Response:
        """Send a sign-in code. The response is the same for known and unknown identifiers."""
        body = validate_input(SignInCodeSerializer, request.data)
        sign_in.request_code(**body, client_address=get_client_address(request))
        return Response(status=204)


class VerifyCodeView(PublicView):
    @document_operation(
        "verifySignInCode",
        body=VerifyCodeSerializer,
        responses={200: SessionTokenSerializer},
        errors=[
            ErrorCode.CODE_INCORRECT,
            ErrorCode.CODE_EXPIRED,
            ErrorCode.CODE_ATTEMPTS_EXCEEDED,
            ErrorCode.RATE_LIMITED,
        ],
        is_public=True,
    )
    def post(self, request: Request) -> Response:
        """Exchange a code for a session token. The first sign-in creates the account."""
        body = validate_input(VerifyCodeSerializer, request.data)
        session = sign_in.verify_code(**body, client_address=get_client_address(request))
        return _build_token_response(session)


class RefreshView(APIView):
    @document_operation("refreshSession", responses={200: SessionTokenSerializer})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Extend the session and issue a new token for it."""
        sessions.extend_session(session=request.auth)
        return _build_token_response(request.auth)


class SignOutView(APIView):
    @document_operation("signOut", responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Revoke the session, with its tokens, sockets and push token."""
        sessions.revoke_session(session=request.auth)
        return Response(status=204)


def _build_token_response(session: ActiveSession) -> Response:
    session_token = {"token": issue_token(session=session), "user": session.user}
    return Response(serialize_output(SessionTokenSerializer, session_token))
