"""The email that carries a sign-in link."""

from epingle.language import Language, UserMessage
from epingle.mail.mailer import OutgoingEmail
from epingle.rendering import render_template

SUBJECT = UserMessage("Your link to sign in to Épingle", "Votre lien de connexion à Épingle")
INSTRUCTIONS = UserMessage(
    "Open this link on your phone. It works once, for 15 minutes.",
    "Ouvrez ce lien sur votre téléphone. Il est à usage unique et valable 15 minutes.",
)
FOOTER = UserMessage(
    "If you didn’t ask for this link, you can ignore this email.",
    "Si vous n’avez pas demandé ce lien, vous pouvez ignorer cet e-mail.",
)


def build_sign_in_email(recipient: str, language: Language, link_url: str) -> OutgoingEmail:
    subject = SUBJECT.get_text(language)
    instructions = INSTRUCTIONS.get_text(language)
    footer = FOOTER.get_text(language)
    return OutgoingEmail(
        recipient=recipient,
        subject=subject,
        text=f"{instructions}\n\n{link_url}\n\n{footer}\n",
        html=render_template(
            "auth/sign_in_email.html",
            language,
            subject=subject,
            instructions=instructions,
            link_url=link_url,
            footer=footer,
        ),
    )
