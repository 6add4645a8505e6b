from typing import Any

import environ

# Some MySQL builds default to utf8mb3, which rejects emoji.
CHARSET = "utf8mb4"


def build_database_config(url: str, *, connection_max_age_seconds: int) -> dict[str, Any]:
    config = environ.Env.db_url_config(url)
    return {
        **config,
        "CONN_MAX_AGE": connection_max_age_seconds,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {
            **config.get("OPTIONS", {}),
            "charset": CHARSET,
            # Services read rows after waiting for a lock and must see the lock holder's writes.
            "isolation_level": "read committed",
        },
        "TEST": {"CHARSET": CHARSET},
    }
