"""The application factory, shared by the API, the Celery processes and the `flask` command."""

from apiflask import APIFlask
from flask import request
from werkzeug.middleware.proxy_fix import ProxyFix

from fourscore.accounts import routes as accounts_routes
from fourscore.accounts import tasks as accounts_tasks
from fourscore.accounts.authentication import init_authentication
from fourscore.accounts.mail import init_mail
from fourscore.alerts import routes as alerts_routes
from fourscore.alerts import tasks as alerts_tasks
from fourscore.analysts import routes as analysts_routes
from fourscore.billing import routes as billing_routes
from fourscore.billing import tasks as billing_tasks
from fourscore.brokers import routes as brokers_routes
from fourscore.brokers import tasks as brokers_tasks
from fourscore.companies import routes as companies_routes
from fourscore.core.context import Services, init_context
from fourscore.core.database import enable_autocommit, init_database
from fourscore.core.error_handlers import register_error_handlers
from fourscore.core.json_provider import ApiJSONProvider
from fourscore.core.live import init_live_updates
from fourscore.core.openapi import init_openapi
from fourscore.core.rate_limits import init_rate_limits
from fourscore.core.schemas import MAX_REQUEST_BYTES
from fourscore.core.task_queue import Schedule, init_task_queue
from fourscore.deletion import routes as deletion_routes
from fourscore.earnings import routes as earnings_routes
from fourscore.favorites import routes as favorites_routes
from fourscore.health import routes as health_routes
from fourscore.jobs import tasks as jobs_tasks
from fourscore.jobs.commands import run_daily_update_command
from fourscore.news import routes as news_routes
from fourscore.news import tasks as news_tasks
from fourscore.practice import routes as practice_routes
from fourscore.scores import routes as scores_routes
from fourscore.settings import Settings
from fourscore.targets import routes as targets_routes
from fourscore.targets import tasks as targets_tasks
from fourscore.timeline import routes as timeline_routes

# No route of these writes to the database or takes a lock.
READ_ONLY_BLUEPRINTS = [
    analysts_routes.blueprint,
    companies_routes.blueprint,
    earnings_routes.blueprint,
    news_routes.blueprint,
    scores_routes.blueprint,
    targets_routes.blueprint,
]
BLUEPRINTS = [
    *READ_ONLY_BLUEPRINTS,
    accounts_routes.blueprint,
    alerts_routes.blueprint,
    billing_routes.blueprint,
    brokers_routes.blueprint,
    deletion_routes.blueprint,
    favorites_routes.blueprint,
    health_routes.blueprint,
    practice_routes.blueprint,
    timeline_routes.blueprint,
]
READ_ONLY_BLUEPRINT_NAMES = {blueprint.name for blueprint in READ_ONLY_BLUEPRINTS}
SCHEDULE: Schedule = {
    **accounts_tasks.SCHEDULE,
    **alerts_tasks.SCHEDULE,
    **billing_tasks.SCHEDULE,
    **brokers_tasks.SCHEDULE,
    **jobs_tasks.SCHEDULE,
    **news_tasks.SCHEDULE,
    **targets_tasks.SCHEDULE,
}


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask(
        __name__,
        title="Fourscore API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.json = ApiJSONProvider(app)
    init_context(app, settings, services)
    init_database(app, settings.database_url)
    init_task_queue(app, settings, SCHEDULE)
    init_mail(app, settings.smtp)
    app.before_request(_select_transaction_mode)
    init_authentication(app, init_live_updates(app, settings))
    init_rate_limits(app, settings)
    init_openapi(app)
    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.cli.add_command(run_daily_update_command)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    return app


def _select_transaction_mode() -> None:
    if request.blueprint in READ_ONLY_BLUEPRINT_NAMES:
        enable_autocommit()
