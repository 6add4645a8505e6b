import os

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

# Loads the app registry, which the consumer's model imports require.
http_application = get_asgi_application()

from notifications.consumers import LiveUpdateConsumer  # noqa: E402

# django-stubs types path() for HTTP views only.
websocket_application = URLRouter(
    [
        path("ws", LiveUpdateConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
        # URLRouter raises on an unmatched path, which Daphne reports as a 500.
        re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type, list-item]
    ]
)

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
