"""The wording of lab reports, as patterns over folded text."""

import re


def _compile(*alternatives: str) -> re.Pattern[str]:
    # With re.ASCII, \b also separates a Latin word from a Chinese character.
    return re.compile("|".join(alternatives), re.ASCII)


NAME_HEADING = _compile(
    r"\b(?:tests?|analy[ts]es?|analysis|investigations?|components?|param[ea]t\w+|examen\w*|assay)\b",
    r"\b(?:examinations?|hormones?|markers?|description|untersuchung|prueba|determinac\w+|esame)\b",
    "项目|名称|缩写|代号",
)
RESULT_HEADING = _compile(
    r"\b(?:in|within|out ?of|outside) ?range\b|\b(?:reading|measured|measurement)\b",
    r"\b(?:outcome|amount|quantity|actual|most recent)\b|^(?:new|now|present)$",
    r"\b(?:resu[li1]t\w*|values?|observed|current|latest|today|level|conc\w*|findings?)\b",
    r"\b(?:ergebnis\w*|messwert|wert|aktuell\w*|valeurs?|valor|risultat\w|esito|uitslag)\b",
    "结果|结.$|测定值|检测值|检验值|数值|浓度|含量|本次",
)
PREVIOUS = _compile(
    r"\b(?:prev\w*|prior|last(?! name)|earlier|histor\w+|change|delta|vorwert\w*|vorbefund\w*)\b",
    r"\b(?:anterio\w+|anterieur\w*|antecedent\w*|preceden\w+|vorige)\b",
    r"^(?:old|past|former|was)$|\b(?:old|past|former|baseline) (?:result|value|level)",
    "上次|[上前].结果|前次|前回|历史|上一次|既往",
)
REFERENCE = _compile(
    r"(?<!in )(?<!in)(?<!of )(?<!of)(?<!outside )\branges?\b",
    r"\b(?:ref|refer\w+|interval\w*|limits?|expected|typical|target|normal\w*|norm\w*|usuelles|rango)\b",
    r"\b(?:usual|desirable|riferimento|richtwert\w*|sensitivity|detection|control|percentile|average)\b",
    r"\b(?:cut.?off|threshold|standard values?)\b",
    "参考|范围|区间|正常值",
)
RANGE_TITLE = _compile(
    r"^(?!.*\()(?=.*(?:reference|expected|normal|typical) (?:range|interval|value|level))",
    "不同|各.?期|孕周",
)
GUIDE_TITLE = _compile(
    r"^\W*(?:(?:reference|expected|normal) \w+|interpret\w+(?: \w+)?|参考.{1,2})\W*$",
    r"^\W*(?:comments?|notes?)\W*$",
)
HISTORY_TITLE = _compile(r"^(?:previous|prior|earlier|past) (?:results|values|tests)\b")
LIMIT_CAPTION = _compile(r"\b(?:up to|max|min|median|from|between)\W*$")
THRESHOLD_SUFFIX = _compile(
    r"^(?:or|and) (?:less|lower|below|more|greater|higher|above)|^以[上下]",
    r"^\W*(?:suggests?|indicates?|confirms?|predicts?|may|are|is considered)\b",
)
REFERENCE_GROUP = _compile(
    r"phase|fol+i[ck]ul|luteal|lutea|mid.?cyc|ovula|menopaus|pregnan|trimest|\b(?:weeks?|wks?)\b",
    r"\b(?:males?|females?|women|men|adults?|child\w*|\w*pubert\w+|years?|yrs?|peak|fase)\b",
    "卵泡期|黄体期|排卵|绝经|孕.?期|孕周|妊娠|未孕|非孕",
)
UNIT_HEADING = _compile(r"\b(?:units?|uom|einheit\w*|unites?|unidad\w*|unita|eenheid)\b", "单位")
NOTE_HEADING = _compile(
    r"\b(?:flags?|status|meth?od\w*|technology|lab|site|comments?|notes?|instrument)\b",
    "提示|方法|标志|仪器|备注",
)
METHOD = _compile(
    r"^\W*(?:e?c[lm]ia|eia|elisa|elfa|ria|lc.?ms|(?:electro|chemi|immuno)\w*(?:lumin|assay|metri))",
    "^[电化直].{0,3}发光|^免疫",
)
COUNTER_HEADING = _compile(
    r"^\W*(?:s\W*)?(?:no|nr|#)\W*$", r"\b(?:code|loinc|cd|day|time|dose)\b", "序号|编号|周期"
)

BIRTH_DATE = _compile(
    r"\bd\W?[o0]\W?[b8]\b|birth|\bborn\b|\bgeb|naissance|\bnee?(?:\(e\))? le"
    r"|nacim|nascita|出生|生日"
)
COLLECTION_DATE = _compile(
    r"co[l1i|]{1,2}ect(?!\w* (?:cent|site|loc|point))",
    r"\bcoll\b|\bdrawn?\b|\btaken\b|\bsampl(?:ed|ing)|obtained|phlebotom|\bbled\b",
    r"(?:sample|specimen) ?(?:date|time)|date of (?:sample|specimen)",
    r"ntnahme|abnahme|entnommen|prelev|\btoma\b|extracci|recogida|muestra|prelievo|coleta|afname",
    r"extraction|withdraw|venipunct|venepunct|\bspec\W* ?(?:date|dt)\b|\bcoll?n\b|probe",
    "[采抽取][样集血]|采.[时日]|[^收接送]样[时日]",
)
UNRELATED_DATE = _compile(
    r"report|print|rece[ip]|regist|resulted|result date|date of result|releas|authori|verif"
    r"|approv|valid|issue|sign",
    r"order|request|enter|updat|generat|complet|final|review|export|\b(?:next|lmp|due|start|sent)\b",
    r"\b(?:recd|rcvd|back|again|return|fax|run|analy[sz]ed|processed)\b|of analysis|analysis date",
    r"period|appoint|transfer|retriev|expir|eingang|ausgang|befund|druck|\bedit|\brecu|rendu",
    r"prescri|consult|follow.?up|answered|\bfiled\b|publish|download|accession|admi[st]|trigger",
    r"\b(?:referr\w+|logged|arriv\w+|booked|billed|typed|dictated|checked|created|stored)\b",
    r"authentic|findings|\b(?:entry|calibr\w+|cycle day 1)\b",
    r"(?:egg|oocyte|semen|sperm) (?:collect|pick)\w*|\b(?:planned|scheduled|insemination|scan)\b",
    "复诊|下次|预约|开单|医嘱|移植|取卵|发布|校准|效期",
    r"informe|emisi|impres|refert|报告|打印|审核|接收|签收|收样|申请|核收|末次|告[时日]",
)
OTHER_OCCASION = _compile(r"\b(?:next|previous|prior|to be|collected (?:from|after))\b|下次|上次")
LETTER_OR_PRINTOUT = _compile(r"^(?:dear|to whom|https?)\b")
QUALIFIED_DATE = _compile(r"[a-z]{4} (?:date|time)|[\u4e00-\u9fff]{2}(?:日期|时间)")
NEXT_VISIT = _compile(r"\bnext\b|appointment|复诊|下次")
TEST_DATE = _compile(
    r"\b(?:test\w*|visit|service|dos|panel|labs?|blood\w*|specimen|samples?|exam\w*|obs|observ\w+)\b",
    "monitoring|profile|performed|送检|标本|化验|体检|检[验查测]|监测|就诊",
)
GENERIC_DATE = _compile(r"\b(?:dated?|datum|fecha|data|results?|day|today)\b|日期|时间")

INTERPRETATION = _compile(
    r"\b(?:above|below|over|under|between|exceed\w*|suggest\w*|indicat\w+|consistent|confirms?)\b",
    r"\b(?:if|when|may|should|usually|typically|associated|considered|predict\w*|until)\b",
    r"\b(?:likely|poor|clinical|diagnosis|indication|(?:rises?|increases?|falls?) by)\b",
    r"repeat (?:in|on|after)|(?:please|to) repeat",
    r"^\W*(?:comments?|notes?)\b|\b(?:interpret\w+|doubl\w+|spricht|indique|indica|sugiere|hinweis)\b",
    "建议|大于|小于|高于|低于|提示.|说明|备注|诊断|病史",
)
DOSE = _compile(
    r"\b(?:doses?|dosage|trigger|inject\w*|tablets?|pessar\w+|patch\w*|valerate|daily|mg|mcg|oil)\b",
    r"tropin (?:al[fp]h?a|beta|delta)|\br-?h?(?:fsh|lh)\b|\b(?:gel|capsules?|vaginal\w*)\b",
    r"^\W*(?:[il1]u|units)\b(?!/)|\(iu\)|剂量|注射|戊酸|地屈|胶囊|凝胶|口服",
)
QUALITATIVE_RESULT = _compile(r"^(?:negative|positive|阴性|阳性) ?\(")
NO_RESULT = _compile(
    r"\bawait",
    r"pending|progress|to follow|cancel|not (?:done|performed|available)|insufficient|\btnp\b",
    r"\bqns\b|ha?emoly|folgt|en cours|pendiente|待查|未出",
    r"^\W*(?:n/?a|n/?d|nil|none|neg|pos|tba|阴性|阳性)\W*$",
)
PERSONAL_DETAIL = _compile(
    r"\b(?:age|sex|name|patient|phone|tel|fax|page|id|mrn|no|number|time|room|bed|account|ward)\b",
    r"\b(?:specimen|sample|accession|request|date|cycle|day|dr|doctor)\b|姓名|年龄|号|电话",
)
DATE_HEADING = _compile(COLLECTION_DATE.pattern, r"\b(?:date|datum|fecha)\b|日期|时间")
VALUE_CAPTION = _compile(
    rf"^(?!.*(?:{PREVIOUS.pattern}|参考|正常))"
    rf"\W*(?:your |test |patient |this |检[验测])?(?:{RESULT_HEADING.pattern})"
    r"(?: value| result)?(?: is| was| [a-z])?\W*$"
)
RANGE_STATUS = _compile(r"^\W*(?:in|out of|within|above|below) (?:normal )?range\W*$")
FLAG = _compile(
    r"^(?!.*[\u4e00-\u9fff])\W*(?:[hlan]{1,2}|t)\W*$",
    r"^\W*(?:hi|lo|high|low|normal|abnormal|final|optimal|elevated|raised)\W*$",
    RANGE_STATUS.pattern,
    r"^\W*(?:个|偏?[高低]|正常)\W*$",
)
COMPOUND_HEADING = _compile(
    r"^(?:prev\w*\.?|prior|last|ref\w*\.?|normal|expected|in|out|of|de|and|your|bio\w*\.?) ",
    r" (?:of|de|and|&|normales?|usuelles|anterio\w+|name|date|time)$|[^\x00-\x7f]",
)
REFERENCE_HEADING = _compile(
    REFERENCE.pattern,
    r"follicular|luteal|mid.?cyc|ovulat|menopaus|卵泡期|黄体期|排卵期|绝经",
    r"^\W*(?:min|max|low|high|lower|upper|from|to)\W*$",
)
UNRELATED_DATE_HEADING = _compile(
    r"\b(?:reported|printed|received|registered|resulted|released|authori[sz]ed|verified)\b",
    r"\b(?:tested|analy[sz]ed|completed)\b",
    r"\b(?:ordered|requested|issued|updated|(?:report|result|order|print) date|eingang)\b",
    "(?:报告|打印|审核|接收|申请)[时日]",
)
