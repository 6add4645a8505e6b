"""Production settings. docs/deployment.md describes each environment variable."""

import environ
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *
from config.settings.database import build_database_config

env = environ.Env()


def get_required_variable(name: str) -> str:
    value: str = env.str(name, default="")
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value


SECRET_KEY = get_required_variable("DJANGO_SECRET_KEY")
ALLOWED_HOSTS = [get_required_variable("API_HOST")]

DATABASES = {
    "default": build_database_config(
        get_required_variable("DATABASE_URL"), connection_max_age_seconds=60
    )
}

REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": env.int("PROXY_COUNT", default=1)}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
# The container's health check does not go through the proxy.
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# Requests publish to Redis, so an outage must fail fast. Periodic tasks enqueue what was missed.
REDIS_URL = get_required_variable("REDIS_URL")
REDIS_TIMEOUTS = {"socket_connect_timeout": 1, "socket_timeout": 3}
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_TIMEOUTS, "max_retries": 0}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CHANNEL_LAYERS = {
    "default": {
        # Unlike RedisChannelLayer, this layer keeps its groups across a Redis restart.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, **REDIS_TIMEOUTS}]},
    }
}

vars().update(env.email_url_config(get_required_variable("EMAIL_URL")))
DEFAULT_FROM_EMAIL = get_required_variable("EMAIL_FROM")
EMAIL_TIMEOUT = 10


def build_webhook_gateway_config(backend: str, url_variable: str) -> dict[str, object] | None:
    url = env.str(url_variable, default="")
    if not url:
        return None
    return {
        "BACKEND": backend,
        "OPTIONS": {"url": url, "secret": get_required_variable("WEBHOOK_SECRET")},
    }


SMS_GATEWAY = build_webhook_gateway_config(
    "notifications.webhooks.WebhookSmsGateway", "SMS_WEBHOOK_URL"
)
PUSH_GATEWAY = build_webhook_gateway_config(
    "notifications.webhooks.WebhookPushGateway", "PUSH_WEBHOOK_URL"
)

if env.str("S3_BUCKET", default=""):
    STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": env.str("S3_BUCKET"),
                "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
                "region_name": env.str("S3_REGION", default="") or None,
                "access_key": get_required_variable("S3_ACCESS_KEY_ID"),
                "secret_key": get_required_variable("S3_SECRET_ACCESS_KEY"),
            },
        }
    }
else:
    MEDIA_ROOT = env.str("MEDIA_ROOT", default="/var/lib/offhand")
