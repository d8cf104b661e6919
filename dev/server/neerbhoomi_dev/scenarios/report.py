from functools import partial

from neerbhoomi_dev.builders import create_field

SCENARIOS = {"report_markup_name": partial(create_field, name='<b>&" வயல்')}
