import os

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

# The consumer imports models, which need the set-up that get_asgi_application() runs.
from wardbook.dashboard.consumers import LiveUpdateConsumer  # noqa: E402

websocket_routes = [
    path("live", LiveUpdateConsumer.as_asgi()),
    re_path("", WebsocketDenier.as_asgi()),
]

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_routes)}
)
