from django.apps import AppConfig


class AccountsConfig(AppConfig):
    name = "accounts"

    def ready(self) -> None:
        # drf-spectacular discovers an extension when its module is imported.
        import accounts.openapi  # noqa: F401
