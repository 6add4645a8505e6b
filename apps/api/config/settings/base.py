"""Settings that do not depend on the environment."""

from datetime import timedelta
from pathlib import Path
from typing import Any

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "notifications",
    "shares",
    "exports",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "core.middleware.NoStoreMiddleware",
    "core.middleware.RequestBodyMiddleware",
]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False

AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024

# Each value is (maximum count, window, the unit that the error message names).
RATE_LIMITS = {
    "code_requests_per_ip": (30, timedelta(hours=1), "codes"),
    "code_requests_per_identifier_and_ip": (5, timedelta(hours=1), "codes"),
    "code_resends_per_identifier_and_ip": (1, timedelta(seconds=30), "code"),
    "failed_attempts_per_identifier": (50, timedelta(days=1), "wrong codes"),
    "matched_identifiers_per_user": (300, timedelta(hours=1), "contact lookups"),
    "new_shares_per_user": (300, timedelta(hours=1), "sent tasks"),
    "exports_per_user": (5, timedelta(days=1), "exports"),
}
MAX_PENDING_SHARES_PER_RECIPIENT = 200
SHARE_PAGE_SIZE = 100
WEBSOCKET_AUTH_TIMEOUT_SECONDS = 10.0
# Bounds how long a socket outlives its session when the revocation event is lost.
WEBSOCKET_MAX_AGE_SECONDS = 3600.0
OUTBOX_POLL_INTERVAL_SECONDS = 5

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthLimitedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
    "URL_FORMAT_OVERRIDE": None,
    # DRF's default, None, trusts any X-Forwarded-For header.
    "NUM_PROXIES": 0,
}

SESSION_LIFETIME = timedelta(days=90)
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": SESSION_LIFETIME}

SPECTACULAR_SETTINGS = {
    "TITLE": "Offhand API",
    "DESCRIPTION": "Accounts and task sharing for the Offhand app.",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "DataExportStatus": "exports.models.DataExportStatus",
        "ErrorCode": "core.errors.ERROR_CODES",
        "LiveEventType": "notifications.live_updates.LiveEventType",
        "PushPlatform": "accounts.models.PushPlatform",
        "ShareEvent": "shares.events.ShareEvent",
        "ShareStatus": "shares.models.ShareStatus",
        "ShareTargetStatus": "shares.transitions.TARGET_STATUSES",
    },
    "POSTPROCESSING_HOOKS": [
        "config.openapi.add_message_components",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    # "expires" discards the runs that accumulate while no worker is consuming.
    task: {"task": task, "schedule": interval_seconds, "options": {"expires": interval_seconds}}
    for task, interval_seconds in {
        "notifications.tasks.enqueue_due_messages": OUTBOX_POLL_INTERVAL_SECONDS,
        "exports.tasks.enqueue_pending_exports": 60,
        "accounts.tasks.purge_expired_codes": 3600,
        "accounts.tasks.purge_expired_sessions": 3600,
        "accounts.tasks.purge_deleted_accounts": 3600,
        "core.tasks.purge_expired_counters": 3600,
        "exports.tasks.purge_expired_exports": 3600,
        "notifications.tasks.purge_expired_messages": 3600,
    }.items()
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": []}, "notifications": {"level": "INFO"}},
}
