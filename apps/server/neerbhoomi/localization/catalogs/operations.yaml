kilograms: {en: "{value}\_kg", hi: "{value}\_किलो", ta: "{value}\_கிலோ"}
half_bag: {en: half a bag, hi: आधी बोरी, ta: அரை மூட்டை}
product_weight: {en: '{weight} of {product}', hi: '{weight} {product}', ta: '{weight} {product}'}
from_day: {en: 'from {day}, {text}', hi: '{day} से, {text}', ta: '{day} முதல், {text}'}
timing:
  at_sowing: {en: at planting, hi: बुवाई या रोपाई के समय, ta: அடியுரமாக}
  after_heavy_rain:
    en: after the heavy rain on {day}
    hi: '{day} की तेज़ बारिश के बाद'
    ta: '{day} கனமழை முடிந்த பின்'
  after_rain: {en: 'after the rain on {day}', hi: '{day} की बारिश के बाद', ta: '{day} மழைக்குப் பின்'}
  after_watering: {en: 'after watering on {day}', hi: '{day} की सिंचाई के बाद', ta: '{day} பாசனத்துக்குப் பின்'}
  after_this_watering: {en: after watering, hi: सिंचाई के बाद, ta: பாசனத்துக்குப் பின்}
  held_for_rain: {en: only once it has rained, hi: बारिश हो जाने पर ही, ta: மழை பெய்த பின் மட்டும்}
  with_drip: {en: while the drip runs, hi: ड्रिप चलते समय, ta: சொட்டுநீர் ஓடும்போது}
  in_shallow_water: {en: when the water is shallow, hi: जब खेत में पानी कम हो, ta: நீர் குறைவாக நிற்கும்போது}
  on_moist_soil: {en: on moist soil, hi: नम मिट्टी में, ta: ஈர மண்ணில்}
fertilizer:
  title: {en: 'Give {products}', hi: '{products} डालें', ta: '{products} இடுங்கள்'}
  spoken:
    en: Give {products} {timing}.
    hi: '{timing} {products} डालें।'
    ta: '{timing} {products} இடுங்கள்.'
  later:
    en: No fertilizer is due this week. The next dose is {products}, {timing}.
    hi: 'इस हफ़्ते खाद नहीं देनी है। अगली खाद {timing} दें: {products}।'
    ta: 'இந்த வாரம் உரம் வேண்டாம். அடுத்த உரம், {timing}: {products}.'
  finished:
    en: This crop is past its last dose, so it needs no more fertilizer.
    hi: इस फसल की आखिरी खाद का समय निकल चुका है, इसलिए अब और खाद नहीं चाहिए।
    ta: இந்தப் பயிரின் கடைசி உர நேரம் முடிந்துவிட்டது; இனி உரம் வேண்டாம்.
  counted:
    en: This counts what you gave on {date}.
    hi: इसमें {date} को डाली गई खाद गिनी गई है।
    ta: '{date} அன்று இட்ட உரமும் இதில் கணக்கில் உள்ளது.'
weeding:
  title: {en: Weed the field, hi: निराई करें, ta: களை எடுங்கள்}
  dry_soil: {en: when the topsoil is dry, hi: जब ऊपर की मिट्टी सूखी हो, ta: மேல்மண் காய்ந்திருக்கும்போது}
  paddy: {en: in shallow water, hi: कम पानी रखकर, ta: குறைந்த நீர் நிறுத்தி}
  spoken: {en: 'Weed the field {timing}.', hi: '{timing}, निराई करें।', ta: '{timing} களை எடுங்கள்.'}
scouting:
  title: {en: 'Look for {problem}', hi: '{problem} की जाँच करें', ta: '{problem} உள்ளதா பாருங்கள்'}
  spoken:
    en: Look for {problem}, which this weather favours.
    hi: इस मौसम में {problem} का खतरा है, खेत में जाँच करें।
    ta: இந்த வானிலையில் {problem} வரலாம்; வயலில் பாருங்கள்.
waiting:
  known:
    en: You sprayed on {spray_date}, so do not harvest or cut fodder before {end_date}.
    hi: आपने {spray_date} को छिड़काव किया था, इसलिए {end_date} से पहले फसल या चारा न काटें।
    ta: '{spray_date} அன்று மருந்து தெளித்தீர்கள்; {end_date}க்கு முன் அறுவடையோ தீவனம் அறுப்பதோ வேண்டாம்.'
  unknown:
    en: You sprayed on {spray_date}, so read the waiting period on the label before you harvest.
    hi: आपने {spray_date} को छिड़काव किया था, इसलिए कटाई से पहले लेबल पर प्रतीक्षा अवधि पढ़ लें।
    ta: '{spray_date} அன்று மருந்து தெளித்தீர்கள்; அறுவடைக்கு முன் லேபிளில் காத்திருப்புக் காலத்தைப் படியுங்கள்.'
