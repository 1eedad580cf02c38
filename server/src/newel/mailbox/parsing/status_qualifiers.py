"""The words around a status phrase that negate it or change its meaning."""

from newel.mailbox.parsing.patterns import compile_alternatives

# Anywhere before a phrase in its clause: the event has not happened.
CONDITION = compile_alternatives(
    r"\b(?:if|when|once|whenever|until|unless|after (?:your|it|the (?:item|order))|before|whether"
    r"|as soon as|in (?:the event|case)|should)\b",
)
# The same, but only since the last comma or "and": "We could not verify it, and it was cancelled."
NEGATION_OR_MODAL = compile_alternatives(
    r"\b(?:may|might|could|can(?! confirm)|avoid|prevent|no|never|not|sometimes|occasionally"
    r"|any)\b",
    r"\b(?:almost|possible|potential|some (?:orders|shipments|deliveries|carriers))\b",
    r"\b(?:will|'ll) (?:\w+ ){0,2}(?:e-?mail|send|receive|get|notify|let|text|contact|call)\b",
    r"\b(?:has|have|was|were|is|are)n't\b|\b(?:orders|items|products) (?:that|which) $",
    r"\b(?:get|have|want|need|like|prefer|expect) (?:your|the|this|these|an?|all|my) (?:\w+ )?$",
)
EARLIER_DATE = compile_alternatives(r"\b(?:sooner|earlier than|early|ahead of schedule)\b")
# A phrase in a sentence that has one of these is about something other than the user's goods.
OTHER_SUBJECT = compile_alternatives(
    r"\b(?:your|a|the|this) (?:return|refund|gift card|e-?mail|message|mail|invoice|statement"
    r"|subscription|membership|catalog|coupon|code|reward|receipt|quote|credit|payment|rebate"
    r"|confirmation|request|photo|survey|technician|installer)s? (?:\S+ )?"
    r"(?:has|was|is|have|were|are)\b",
    r"\b(?:tracking|shipping) (?:number|details|info\w*|link) (?:has arrived|is here|are here)",
    r"\b(?:driver|truck|crew|team|day|date) (?:has arrived|is here)",
    r"\b(?:the rest|remaining|other items?)\b",
)
# After "delivered" or "arrived": the goods are somewhere on the way.
INTERMEDIATE_LOCATION = compile_alternatives(
    r"\b(?:at|to|in|into|with) (?:\S+ ){0,4}(?:facility|terminal|warehouse|hub|depot|store|showroom"
    r"|cent(?:er|re)|branch|carrier|agent|partner|post office|port|customs|country|access point"
    r"|parcelshop|(?:pickup|collection) (?:point|location)|sender|shipper|shop|yard|courier"
    r"|onsite|(?:hold|retail) location|postal service|usps|delivery (?:office|station|company))\b"
)
# Goods that have "arrived" or are "here" may be at a store. This wording says that they are.
AWAITING_HANDOVER = compile_alternatives(
    r"\b(?:ready|available|waiting) (?:for|to) (?:you to )?(?:be )?(?:pick|collect|deliver)",
    r"\b(?:schedule|arrange|book|set up) (?:your |a |the )?(?:deliver|collect)",
    r"\b(?:arrived|are|is|here) (?:here )?(?:at|in) (?:our\b|(?:the|your) (?:\S+ ){0,2}"
    r"(?:warehouse|showroom|store|shop|yard|branch|terminal|depot|location))",
    r"\b(?:pick (?:it|them) up|come (?:and |in |by )?(?:get|collect|for|pick)|stop by|store hours"
    r"|bring (?:your|a|this) (?:\w+ )?(?:id|e-?mail|receipt))\b",
)
# This wording says that the user has them.
HANDOVER = compile_alternatives(
    r"\b(?:delivered|signed|dropped off|picked up|picking up|collect(?:ed|ing))\b",
    r"\b(?:delivery|pick-?up) (?:is |was |has been )?(?:now )?(?:complete|made|successful)",
    r"\bproof of delivery|\bcompleted (?:your|the) delivery|\bleft (?:at|in|on|with|your|the)\b",
)
# This wording suggests it.
AFTER_DELIVERY = compile_alternatives(
    r"\b(?:packages?|parcels?|tracking|front door|your door|doorstep|porch|mailbox|enjoy)\b",
    r"\bhope you (?:love|like)|\breport (?:a problem|an issue|(?:any )?damage)|\bknock\b",
)
