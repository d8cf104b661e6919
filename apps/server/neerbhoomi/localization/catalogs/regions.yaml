# Every name is singular, and masculine in Hindi, so that one sentence fits all of them.
north:
  name:
    en: the north side
    hi: उत्तरी हिस्सा
    ta: வடக்குப் பகுதி
  locative:
    en: on the north side
    hi: उत्तरी हिस्से में
    ta: வடக்குப் பகுதியில்
east:
  name:
    en: the east side
    hi: पूर्वी हिस्सा
    ta: கிழக்குப் பகுதி
  locative:
    en: on the east side
    hi: पूर्वी हिस्से में
    ta: கிழக்குப் பகுதியில்
south:
  name:
    en: the south side
    hi: दक्षिणी हिस्सा
    ta: தெற்குப் பகுதி
  locative:
    en: on the south side
    hi: दक्षिणी हिस्से में
    ta: தெற்குப் பகுதியில்
west:
  name:
    en: the west side
    hi: पश्चिमी हिस्सा
    ta: மேற்குப் பகுதி
  locative:
    en: on the west side
    hi: पश्चिमी हिस्से में
    ta: மேற்குப் பகுதியில்
north_east:
  name:
    en: the north-east corner
    hi: उत्तर-पूर्वी कोना
    ta: வடகிழக்கு மூலை
  locative:
    en: in the north-east corner
    hi: उत्तर-पूर्वी कोने में
    ta: வடகிழக்கு மூலையில்
south_east:
  name:
    en: the south-east corner
    hi: दक्षिण-पूर्वी कोना
    ta: தென்கிழக்கு மூலை
  locative:
    en: in the south-east corner
    hi: दक्षिण-पूर्वी कोने में
    ta: தென்கிழக்கு மூலையில்
south_west:
  name:
    en: the south-west corner
    hi: दक्षिण-पश्चिमी कोना
    ta: தென்மேற்கு மூலை
  locative:
    en: in the south-west corner
    hi: दक्षिण-पश्चिमी कोने में
    ta: தென்மேற்கு மூலையில்
north_west:
  name:
    en: the north-west corner
    hi: उत्तर-पश्चिमी कोना
    ta: வடமேற்கு மூலை
  locative:
    en: in the north-west corner
    hi: उत्तर-पश्चिमी कोने में
    ta: வடமேற்கு மூலையில்
centre:
  name:
    en: the middle of the field
    hi: खेत के बीच का हिस्सा
    ta: வயலின் நடுப்பகுதி
  locative:
    en: in the middle of the field
    hi: खेत के बीच में
    ta: வயலின் நடுப்பகுதியில்
scattered:
  name:
    en: a scattered part of the field
    hi: खेत का कुछ-कुछ हिस्सा
    ta: வயலில் ஆங்காங்கே உள்ள பகுதி
  locative:
    en: in scattered patches
    hi: खेत में जगह-जगह
    ta: வயலில் ஆங்காங்கே
most:
  name:
    en: most of the field
    hi: खेत का ज़्यादातर हिस्सा
    ta: வயலின் பெரும்பகுதி
  locative:
    en: in most of the field
    hi: खेत के ज़्यादातर हिस्से में
    ta: வயலின் பெரும்பகுதியில்
whole:
  name:
    en: the whole field
    hi: पूरा खेत
    ta: வயல் முழுவதும்
  locative:
    en: across the whole field
    hi: पूरे खेत में
    ta: வயல் முழுவதும்
