from enum import StrEnum, auto
from typing import NamedTuple


class ErrorCode(StrEnum):
    MALFORMED_REQUEST = auto()
    VALIDATION_FAILED = auto()
    PHONE_SIGN_IN_UNAVAILABLE = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    CODE_ATTEMPTS_EXCEEDED = auto()
    RECIPIENT_IS_SENDER = auto()
    NOT_AUTHENTICATED = auto()
    WRONG_ROLE = auto()
    NOT_FOUND = auto()
    RECIPIENT_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_ACCEPTABLE = auto()
    WRONG_STATE = auto()
    SHARE_ID_CONFLICT = auto()
    TOO_MANY_PENDING_SHARES = auto()
    REMIND_TOO_SOON = auto()
    EXPORT_NOT_READY = auto()
    BODY_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    RATE_LIMITED = auto()
    SERVER_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ErrorDefinition(NamedTuple):
    status: int
    message: str


ERROR_CODES = [code.value for code in ErrorCode]

# The app shows these messages to its users.
ERROR_DEFINITIONS = {
    code: ErrorDefinition(status, message)
    for code, status, message in [
        (ErrorCode.MALFORMED_REQUEST, 400, "The request could not be read."),
        (ErrorCode.VALIDATION_FAILED, 400, "Some details are not valid."),
        (ErrorCode.PHONE_SIGN_IN_UNAVAILABLE, 400, "We can’t text codes. Use your e-mail instead."),
        (ErrorCode.CODE_INCORRECT, 400, "That code isn’t right. Check it and try again."),
        (ErrorCode.CODE_EXPIRED, 400, "That code has expired. Ask for a new one."),
        (ErrorCode.CODE_ATTEMPTS_EXCEEDED, 400, "Too many wrong tries. Ask for a new code."),
        (ErrorCode.RECIPIENT_IS_SENDER, 400, "You can’t send a task to yourself."),
        (ErrorCode.NOT_AUTHENTICATED, 401, "Sign in to continue."),
        (ErrorCode.WRONG_ROLE, 403, "Only the other person can make this change."),
        (ErrorCode.NOT_FOUND, 404, "This item could not be found."),
        (ErrorCode.RECIPIENT_NOT_FOUND, 404, "This person isn’t on Offhand."),
        (ErrorCode.METHOD_NOT_ALLOWED, 405, "The path does not support this HTTP method."),
        (ErrorCode.NOT_ACCEPTABLE, 406, "The Accept header must allow application/json."),
        (ErrorCode.WRONG_STATE, 409, "This task’s status doesn’t allow that change."),
        (ErrorCode.SHARE_ID_CONFLICT, 409, "Another shared task already has this id."),
        (ErrorCode.TOO_MANY_PENDING_SHARES, 409, "This person has too many tasks waiting."),
        (ErrorCode.REMIND_TOO_SOON, 409, "You can send one reminder an hour."),
        (ErrorCode.EXPORT_NOT_READY, 409, "Your data is still being prepared."),
        (ErrorCode.BODY_TOO_LARGE, 413, "The request body is too large."),
        (ErrorCode.UNSUPPORTED_MEDIA_TYPE, 415, "Content-Type must be application/json in UTF-8."),
        (ErrorCode.RATE_LIMITED, 429, "Too many requests. Try again later."),
        (ErrorCode.SERVER_ERROR, 500, "Something went wrong on our side. Try again."),
        (ErrorCode.SERVICE_UNAVAILABLE, 503, "Sharing is unavailable right now. Try again later."),
    ]
}


class ApiError(Exception):
    """A refusal that the exception handler renders as `{code, message, fields?}`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str | None = None,
        *,
        fields: dict[str, list[str]] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(code)
        self.code = code
        self.status = ERROR_DEFINITIONS[code].status
        self.message = message or ERROR_DEFINITIONS[code].message
        self.fields = fields
        self.headers = headers
