"""The production API. A module of its own, so that other processes do not build its schemas."""

from fastapi import FastAPI

from newel.app import create_app
from newel.logs import configure_logging
from newel.production import ProductionSettings, create_ports
from newel.settings import load_settings


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    configure_logging()
    return create_app(settings, create_ports(settings))
