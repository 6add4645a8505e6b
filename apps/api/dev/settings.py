"""Runs the whole server in one process, with MySQL as its only external service."""

import os

from config.settings.base import *
from config.settings.database import build_database_config

SECRET_KEY = "offhand-development-key-that-protects-no-real-account"
# DEBUG stays off, because its HTML error pages would replace the API's JSON errors.
DEBUG = False
# A phone reaches the development server by the computer's LAN address.
ALLOWED_HOSTS = ["*"]

# daphne replaces runserver with one that also serves WebSockets.
INSTALLED_APPS = ["daphne", *INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

DATABASE_URL = os.environ.get("DATABASE_URL") or "mysql://root@127.0.0.1:3306/offhand"
# Under ASGI every request runs in a new thread, so persistent connections would leak.
DATABASES = {"default": build_database_config(DATABASE_URL, connection_max_age_seconds=0)}
MEDIA_ROOT = BASE_DIR / "dev" / "media"

CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

EMAIL_BACKEND = "dev.fakes.FakeEmailBackend"
SMS_GATEWAY = {"BACKEND": "dev.fakes.FakeSmsGateway"}
PUSH_GATEWAY = {"BACKEND": "dev.fakes.FakePushGateway"}

# Developers and end-to-end tests sign in repeatedly from one address.
RATE_LIMITS = {
    name: (10_000 if name.startswith("code_") else max_count, window, unit)
    for name, (max_count, window, unit) in RATE_LIMITS.items()
}

LOGGING = {
    **LOGGING,
    "loggers": {
        "django": {"level": "INFO"},
        "django.request": {"level": "ERROR"},
        "dev": {"level": "INFO"},
    },
}
