title:
  en: Weather forecast
  hi: मौसम का अनुमान
  ta: வானிலை முன்னறிவிப்பு
coming:
  day:
    en: '{day} at {field}, expect {conditions}.'
    hi: '{field} में {day} मौसम ऐसा रहेगा: {conditions}।'
    ta: '{field} பகுதியில் {day}: {conditions}.'
  wet:
    en: About {total} of rain is expected at {field} {period}, most of it {day}.
    hi: '{field} में {period} करीब {total} बारिश का अनुमान है, सबसे ज़्यादा {day}।'
    ta: '{field} பகுதியில் {period} சுமார் {total} மழை எதிர்பார்க்கப்படுகிறது, அதிகபட்சம் {day}.'
  dry:
    en: No rain is expected at {field} {period}.
    hi: '{field} में {period} बारिश का अनुमान नहीं है।'
    ta: '{field} பகுதியில் {period} மழைக்கு வாய்ப்பில்லை.'
past:
  day:
    en: '{day} the area of {field} had {conditions}.'
    hi: '{field} के इलाके में {day} मौसम ऐसा रहा: {conditions}।'
    ta: '{field} பகுதியில் {day} இருந்த வானிலை: {conditions}.'
  wet:
    en: The area of {field} had about {total} of rain {period}, most of it {day}.
    hi: '{field} के इलाके में {period} करीब {total} बारिश हुई, सबसे ज़्यादा {day}।'
    ta: '{field} பகுதியில் {period} சுமார் {total} மழை பெய்தது, அதிகபட்சம் {day}.'
  dry:
    en: The area of {field} had no rain {period}.
    hi: '{field} के इलाके में {period} बारिश नहीं हुई।'
    ta: '{field} பகுதியில் {period} மழை பெய்யவில்லை.'
period:
  next:
    en: in the next {count} days
    hi: अगले {count} दिन में
    ta: அடுத்த {count} நாட்களில்
  dated:
    en: in the {count} days from {date}
    hi: '{date} से {count} दिन में'
    ta: '{date} முதல் {count} நாட்களில்'
rain:
  en: '{depth} of rain'
  hi: '{depth} बारिश'
  ta: '{depth} மழை'
no_rain:
  en: no rain
  hi: बारिश नहीं
  ta: மழை இல்லை
rain_unknown:
  en: an unknown amount of rain
  hi: बारिश की जानकारी नहीं
  ta: மழை விவரம் இல்லை
temperatures:
  en: '{lower} to {upper} degrees'
  hi: तापमान {lower} से {upper} डिग्री
  ta: வெப்பநிலை {lower} முதல் {upper} டிகிரி
range:
  en: The temperature ranges from {temperatures}.
  hi: इन दिनों {temperatures} के बीच है।
  ta: இந்த நாட்களில் {temperatures}.
warning:
  heavy_rain:
    en: Heavy rain is likely {day}.
    hi: '{day} भारी बारिश हो सकती है।'
    ta: '{day} கனமழைக்கு வாய்ப்பு உள்ளது.'
  storm:
    en: Gusts may reach {value} kilometres an hour {day}.
    hi: '{day} हवा के झोंके {value} किलोमीटर प्रति घंटा तक जा सकते हैं।'
    ta: '{day} காற்று மணிக்கு {value} கிலோமீட்டர் வரை வீசலாம்.'
  frost:
    en: There is a risk of frost {day}, at {value} degrees.
    hi: '{day} तापमान {value} डिग्री तक गिरने से पाले का खतरा है।'
    ta: '{day} வெப்பநிலை {value} டிகிரிக்குக் குறைவதால் உறைபனி அபாயம் உள்ளது.'
  heat:
    en: It may reach {value} degrees {day}.
    hi: '{day} तापमान {value} डिग्री तक जा सकता है।'
    ta: '{day} வெப்பம் {value} டிகிரி வரை போகலாம்.'
reason:
  en: This is a computer forecast for the area around your field, and it is less sure after the third day.
  hi: यह आपके खेत के इलाके का कंप्यूटर से बना अनुमान है, और तीन दिन के बाद यह कम पक्का होता है।
  ta: இது உங்கள் வயல் பகுதிக்கான கணினி முன்னறிவிப்பு; மூன்று நாட்களுக்குப் பிறகு உறுதி குறையும்.
stale:
  en: This rests on a forecast that is over a day old.
  hi: यह एक दिन से ज़्यादा पुराने मौसम अनुमान पर आधारित है।
  ta: இது ஒரு நாளுக்கு மேல் பழைய வானிலை முன்னறிவிப்பை வைத்துச் சொன்னது.
pending:
  en: The weather for {field} has not arrived yet. Please ask again in a few minutes.
  hi: '{field} का मौसम अभी नहीं मिला है। कुछ मिनट बाद फिर पूछिए।'
  ta: '{field} பகுதியின் வானிலை இன்னும் வரவில்லை. சில நிமிடம் கழித்துக் கேளுங்கள்.'
service_down:
  en: The weather service is not answering, so I have no weather for {field} yet. Please ask again later.
  hi: 'मौसम सेवा जवाब नहीं दे रही, इसलिए {field} का मौसम अभी नहीं मिला है। बाद में फिर पूछिए।'
  ta: 'வானிலைச் சேவை பதிலளிக்காததால் {field} பகுதியின் வானிலை இன்னும் வரவில்லை. பிறகு கேளுங்கள்.'
no_such_day:
  en: I have no weather for that day.
  hi: उस दिन के मौसम की जानकारी मेरे पास नहीं है।
  ta: அந்த நாளுக்கான வானிலை என்னிடம் இல்லை.
own_fields_only:
  en: I have forecasts only for your own fields.
  hi: मेरे पास सिर्फ़ आपके खेतों का मौसम है।
  ta: உங்கள் வயல்களுக்கான வானிலை மட்டுமே என்னிடம் உள்ளது.
fallen:
  between: {en: 'from {start} to {end}', hi: '{start} से {end} तक', ta: '{start} முதல் {end} வரை'}
  title: {en: Rain so far, hi: अब तक की बारिश, ta: இதுவரை பெய்த மழை}
  since: {en: 'since {date}', hi: '{date} से अब तक', ta: '{date} முதல் இதுவரை'}
  wet:
    en: '{field} had about {total} of rain {period}.'
    hi: '{field} में {period} करीब {total} बारिश हुई।'
    ta: '{field} பகுதியில் {period} சுமார் {total} மழை பெய்தது.'
  dry:
    en: '{field} had no rain {period}.'
    hi: '{field} में {period} बारिश नहीं हुई।'
    ta: '{field} பகுதியில் {period} மழை பெய்யவில்லை.'
  last:
    en: It last rained at {field} {period}, about {total}.
    hi: '{field} में आखिरी बारिश {period} हुई, करीब {total}।'
    ta: '{field} பகுதியில் கடைசியாக {period} சுமார் {total} மழை பெய்தது.'
  correction:
    en: If you saw another amount, tell me and I will log it.
    hi: आपने कुछ और देखा हो तो बताइए, मैं दर्ज कर दूँगी।
    ta: வேறு அளவு பெய்திருந்தால் சொல்லுங்கள், பதிவு செய்கிறேன்.
no_frost:
  en: No frost is expected at {field} for a week. The lowest temperature is {value} degrees, {day}.
  hi: '{field} में हफ़्ते भर पाले का अनुमान नहीं है। सबसे कम तापमान {day} {value} डिग्री रहेगा।'
  ta: '{field} பகுதியில் ஒரு வாரத்துக்கு உறைபனி வாய்ப்பில்லை. குறைந்த வெப்பநிலை {day} {value} டிகிரி.'
no_storm:
  en: No storm is forecast at {field} for a week. I have no forecast of hail.
  hi: '{field} में हफ़्ते भर आँधी का अनुमान नहीं है। ओलों का अनुमान मेरे पास नहीं होता।'
  ta: '{field} பகுதியில் ஒரு வாரத்துக்குப் புயல் முன்னறிவிப்பு இல்லை. ஆலங்கட்டி பற்றி என்னிடம் தகவல் இல்லை.'
wind:
  en: '{day} the wind is {wind} kilometres an hour, and the humidity {humidity} percent.'
  hi: '{day} हवा {wind} किलोमीटर प्रति घंटा और नमी {humidity} प्रतिशत है।'
  ta: '{day} காற்று மணிக்கு {wind} கிலோமீட்டர், ஈரப்பதம் {humidity} சதவீதம்.'
winds:
  en: The wind is calmest {calm_day}, at {lowest} kilometres an hour, and strongest {windy_day}, at {highest}.
  hi: हवा {calm_day} सबसे कम, {lowest} किलोमीटर प्रति घंटा, और {windy_day} सबसे तेज़, {highest} रहेगी।
  ta: காற்று {calm_day} மிகக் குறைவாக மணிக்கு {lowest} கிலோமீட்டரும், {windy_day} அதிகமாக {highest} கிலோமீட்டரும் வீசும்.
fog:
  en: Fog is forecast {days}.
  hi: '{days} कोहरे का अनुमान है।'
  ta: '{days} மூடுபனி இருக்கலாம்.'
no_fog:
  en: The forecast shows no fog, but it can miss a morning mist.
  hi: अनुमान में कोहरा नहीं दिख रहा, पर सुबह की धुंध उसमें छूट सकती है।
  ta: முன்னறிவிப்பில் மூடுபனி இல்லை; ஆனால் காலைப் பனி அதில் தெரியாமல் போகலாம்.
rain_chance:
  en: The chance of rain is {chance} percent.
  hi: बारिश की संभावना {chance} प्रतिशत है।
  ta: மழைக்கு {chance} சதவீதம் வாய்ப்பு உள்ளது.
