"""The development fakes, with the production URLs, middleware and limits."""

from config.settings import base
from dev.settings import *

ROOT_URLCONF = base.ROOT_URLCONF
MIDDLEWARE = base.MIDDLEWARE
RATE_LIMITS = base.RATE_LIMITS
