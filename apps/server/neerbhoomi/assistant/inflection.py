"""Grammar that a template cannot express, because it depends on the name that is filled in."""

import re

POSTPOSITION = "(?= (?:का|की|के|को|में|पर|से)[ ?।,])"
# A proper name such as गंगा keeps its ending, so only these adjectives change.
ADJECTIVE_PATTERN = re.compile("(वाल|निचल|बड़|छोट|पिछल|अगल|पुरान|ऊँच|ऊंच|पहल|दूसर|तीसर)ा(?= |$)")


def inflect_names(text: str, crop: str, field: str) -> str:
    """Put Hindi names in the oblique case before a postposition: गन्ने की, नहर वाले खेत में."""
    oblique_by_name = {crop: re.sub("ा$", "े", crop), field: ADJECTIVE_PATTERN.sub(r"\1े", field)}
    for name, oblique in oblique_by_name.items():
        if name != oblique:
            text = oblique.join(re.split(re.escape(name) + POSTPOSITION, text))
    return text
