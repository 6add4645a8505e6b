import os
import runpy
import secrets
from unittest.mock import patch

from django.conf import settings

# Nothing connects to the Redis and SMTP addresses.
MINIMAL_ENVIRONMENT = {
    "API_HOST": "api.example.com",
    "DJANGO_SECRET_KEY": secrets.token_hex(32),
    "DATABASE_URL": settings.DATABASE_URL,
    "REDIS_URL": "redis://redis.invalid:6379/0",
    "EMAIL_URL": "smtp+tls://user:password@smtp.invalid:587",
    "EMAIL_FROM": "sign-in@example.com",
}


def load_production_settings(**environment):
    with patch.dict(os.environ, {**MINIMAL_ENVIRONMENT, **environment}, clear=True):
        return runpy.run_module("config.settings.production")
