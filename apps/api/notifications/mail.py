from smtplib import SMTPRecipientsRefused

from django.core.mail import send_mail

from notifications.gateways import DeliveryError


def send_email(*, address: str, subject: str, text: str, html: str) -> None:
    try:
        send_mail(subject, text, from_email=None, recipient_list=[address], html_message=html)
    except SMTPRecipientsRefused as error:
        [(reply_code, _)] = error.recipients.values()
        raise DeliveryError(f"SMTP reply {reply_code}", is_permanent=reply_code >= 500) from error
    except OSError as error:
        # Only the type is reported, because an SMTP reply can quote the message.
        raise DeliveryError(type(error).__name__, is_permanent=False) from error
