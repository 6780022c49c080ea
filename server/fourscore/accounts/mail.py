import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from fourscore.core.context import get_settings
from fourscore.core.errors import DependencyUnavailableError, InvalidInputError
from fourscore.settings.mail import MailSettings

SMTP_TIMEOUT_SECONDS = 10


class _SmtpConnection(Connection):
    """Adds what Flask-Mail's connection lacks: a timeout and certificate verification."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings().smtp
        host: smtplib.SMTP
        if settings.security == "tls":
            host = smtplib.SMTP_SSL(
                settings.host,
                settings.port,
                timeout=SMTP_TIMEOUT_SECONDS,
                context=ssl.create_default_context(),
            )
        else:
            host = smtplib.SMTP(settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.username:
            host.login(settings.username, settings.password.get_secret_value())
        return host


def init_mail(app: Flask, settings: MailSettings) -> None:
    app.config.update(MAIL_DEFAULT_SENDER=settings.sender, MAIL_SUPPRESS_SEND=False)
    Mail(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    try:
        with _SmtpConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject=subject, recipients=[recipient], body=body))
    except smtplib.SMTPRecipientsRefused as error:
        raise InvalidInputError("email was refused by the mail server") from error
    except OSError as error:
        raise DependencyUnavailableError("The mail server", "SMTP_HOST") from error
