import structlog
import uvicorn
from fastapi import FastAPI

from dosefolio.app import create_app
from dosefolio.auth.sms import SmsGatewayCodeSender, SmsGatewaySettings
from dosefolio.auth.smtp import SmtpCodeSender, SmtpSettings
from dosefolio.production.middleware import HttpsOnlyMiddleware, RequestLogMiddleware
from dosefolio.production.settings import ListenerSettings, ProductionSettings, load_settings

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 20
# Above the 60 s after which common proxies drop an idle connection, so that the proxy closes first.
KEEP_ALIVE_TIMEOUT_SECONDS = 75

logger = structlog.stdlib.get_logger(__name__)


def create_production_app(settings: ProductionSettings) -> FastAPI:
    gateway_settings = load_settings(SmsGatewaySettings)
    return create_app(
        settings,
        code_sender=SmsGatewayCodeSender(gateway_settings) if gateway_settings.url else None,
        email_sender=SmtpCodeSender(load_settings(SmtpSettings)),
    )


def run_server(app: FastAPI, settings: ListenerSettings) -> None:
    logger.info("server_starting", host=settings.host, port=settings.port)
    uvicorn.run(
        RequestLogMiddleware(HttpsOnlyMiddleware(app)),
        host=settings.host,
        port=settings.port,
        ssl_certfile=settings.tls_certificate_file,
        ssl_keyfile=settings.tls_key_file,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        # With uvloop, a busy process can take over 10 s to accept a burst of connections.
        loop="asyncio",
        lifespan="on",
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
