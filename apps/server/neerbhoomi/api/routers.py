"""The router of every module in api/resources."""

from neerbhoomi.api import resources
from neerbhoomi.api.routing import Router
from neerbhoomi.infrastructure.discovery import import_submodules

ROUTERS: list[Router] = [module.router for module in import_submodules(resources)]
