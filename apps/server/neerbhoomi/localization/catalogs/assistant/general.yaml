range:
  en: '{lower} to {upper}'
  hi: '{lower} से {upper}'
  ta: '{lower} முதல் {upper}'
sentence:
  en: '{text}.'
  hi: '{text}।'
  ta: '{text}.'
stage_day:
  en: '{stage} (day {day})'
  hi: '{stage} ({day} दिन पर)'
  ta: '{stage} ({day} நாளில்)'
model_written:
  en: AI-written, not checked by an expert
  hi: एआई का लिखा, विशेषज्ञ से जाँचा नहीं
  ta: செயற்கை நுண்ணறிவு எழுதியது, நிபுணர் சரிபார்க்கவில்லை
generated:
  en: Worded by AI from the app's crop guides and your field's data
  hi: ऐप की फसल जानकारी और आपके खेत के आँकड़ों से एआई का लिखा
  ta: செயலியின் பயிர்த் தகவல், உங்கள் வயல் விவரம் கொண்டு செயற்கை நுண்ணறிவு எழுதியது
introduction:
  en: I can help with watering, weather, pests, fertilizer, sowing, prices and schemes. What would you like to know?
  hi: मैं सिंचाई, मौसम, कीट-रोग, खाद, बुवाई, मंडी भाव और योजनाओं के बारे में बता सकती हूँ। आप क्या जानना चाहेंगे?
  ta: பாசனம், வானிலை, பூச்சி நோய், உரம், விதைப்பு, விலை, திட்டங்கள் பற்றி நான் சொல்வேன். உங்களுக்கு என்ன தெரிய வேண்டும்?
welcome:
  en: You are welcome. Ask me whenever you need to.
  hi: आपका स्वागत है। जब ज़रूरत हो, पूछ लीजिए।
  ta: மகிழ்ச்சி. தேவைப்படும்போது கேளுங்கள்.
anything_else:
  en: All right. Is there anything else?
  hi: ठीक है। और कुछ पूछना है?
  ta: சரி. வேறு ஏதாவது கேட்க வேண்டுமா?
offer_more:
  en: Want more?
  hi: और बताऊँ?
  ta: இன்னும் சொல்லவா?
field_selected:
  en: We are now on {field}, with {crop}. What would you like to know?
  hi: अब {field} की बात करते हैं, जिसमें {crop} है। क्या जानना है?
  ta: இப்போது {crop} உள்ள {field} பற்றிப் பேசுவோம். என்ன தெரிய வேண்டும்?
language_selected:
  en: I will speak English now. What would you like to know?
  hi: अब मैं हिंदी में बोलूँगी। आप क्या जानना चाहेंगे?
  ta: இனி தமிழில் பேசுகிறேன். என்ன தெரிய வேண்டும்?
crop_advice:
  en: Growing {crop}
  hi: '{crop} की खेती'
  ta: '{crop} சாகுபடி'
unknown_word:
  en: I have nothing on “{word}”.
  hi: “{word}” की जानकारी मेरे पास नहीं है।
  ta: “{word}” பற்றி என்னிடம் தகவல் இல்லை.
unclear:
  en: I am not sure what you mean. Could you ask that in other words?
  hi: मैं आपकी बात ठीक से नहीं समझी। दूसरे शब्दों में पूछेंगे?
  ta: நீங்கள் கேட்பது சரியாகப் புரியவில்லை. வேறு வார்த்தைகளில் கேட்கிறீர்களா?
which_product:
  en: Do you mean {product}?
  hi: क्या आपका मतलब {product} से है?
  ta: நீங்கள் சொல்வது {product} தானா?
nothing_more:
  en: I know no more about that than I have said.
  hi: इस बारे में इससे ज़्यादा मुझे नहीं पता।
  ta: அது பற்றி இதற்கு மேல் எனக்குத் தெரியாது.
other_language:
  en: I can speak only Hindi, Tamil and English.
  hi: मैं सिर्फ़ हिंदी, तमिल और अंग्रेज़ी बोल सकती हूँ।
  ta: எனக்குத் தமிழ், இந்தி, ஆங்கிலம் மட்டுமே தெரியும்.
livestock:
  en: I only know about crops, not animals. Ask your veterinary hospital, or call the free animal helpline on 1962.
  hi: मुझे फसलों की जानकारी है, पशुओं की नहीं। पशु अस्पताल में पूछें, या मुफ़्त पशु हेल्पलाइन 1962 पर फ़ोन करें।
  ta: எனக்குப் பயிர்கள் பற்றி மட்டுமே தெரியும். கால்நடை மருத்துவமனையில் கேளுங்கள், அல்லது இலவச எண் 1962-ஐ அழையுங்கள்.
see_source:
  en: That comes from the sources named on the card, which also has the details.
  hi: यह जानकारी कार्ड पर लिखे स्रोतों से है, और पूरी बात भी वहीं है।
  ta: இது அட்டையில் உள்ள ஆதாரங்களிலிருந்து வந்த தகவல்; முழு விவரமும் அதில் உள்ளது.
unknown:
  en: I do not know the answer to that.
  hi: इसका जवाब मुझे नहीं पता।
  ta: இதற்கான பதில் எனக்குத் தெரியவில்லை.
no_guide:
  en: I do not have that advice for {crop}.
  hi: '{crop} के लिए यह जानकारी मेरे पास नहीं है।'
  ta: '{crop} பயிருக்கு இந்தத் தகவல் என்னிடம் இல்லை.'
out_of_scope:
  en: I cannot help with that, as I only know about crops, water, weather, prices and schemes.
  hi: इसमें मैं मदद नहीं कर सकती, मुझे सिर्फ़ फसल, पानी, मौसम, भाव और योजनाओं की जानकारी है।
  ta: இதில் என்னால் உதவ முடியாது; பயிர், பாசனம், வானிலை, விலை, திட்டங்கள் பற்றி மட்டுமே எனக்குத் தெரியும்.
referral:
  en: Ask the Kisan Call Centre, free on {phone}.
  hi: किसान कॉल सेंटर के मुफ़्त नंबर {phone} पर पूछ लें।
  ta: கிசான் அழைப்பு மையத்தின் இலவச எண் {phone}.
call_centre:
  en: Kisan Call Centre
  hi: किसान कॉल सेंटर
  ta: கிசான் அழைப்பு மையம்
free_call:
  en: '{phone} · free'
  hi: '{phone} · मुफ़्त'
  ta: '{phone} · இலவசம்'
which_crop:
  en: Which crop is it?
  hi: कौन सी फसल है?
  ta: எந்தப் பயிர்?
add_field:
  en: Add a field
  hi: खेत जोड़ें
  ta: வயலைச் சேர்க்கவும்
no_field:
  en: Add your field on the map first, and I can tell you that.
  hi: पहले नक्शे पर अपना खेत जोड़ें, फिर मैं यह बता सकूँगी।
  ta: முதலில் வரைபடத்தில் உங்கள் வயலைச் சேருங்கள், பிறகு இதைச் சொல்கிறேன்.
no_field_with_crop:
  en: None of your fields has {crop}. Add that field, and I can help with it.
  hi: आपके किसी खेत में {crop} की फसल नहीं है। वह खेत जोड़ें, फिर मैं मदद कर सकूँगी।
  ta: உங்கள் வயல் எதிலும் {crop} இல்லை. அந்த வயலைச் சேர்த்தால் உதவுகிறேன்.
schemes:
  title:
    en: Government schemes
    hi: सरकारी योजनाएँ
    ta: அரசுத் திட்டங்கள்
  overview:
    en: The main national schemes are {schemes}.
    hi: 'देश की मुख्य योजनाएँ हैं: {schemes}।'
    ta: 'முக்கிய தேசியத் திட்டங்கள்: {schemes}.'
  offer:
    en: The card says what each gives, and your block agriculture office knows your state's own schemes.
    hi: किसमें क्या मिलता है यह कार्ड पर है, और राज्य की योजनाएँ ब्लॉक का कृषि कार्यालय बताएगा।
    ta: ஒவ்வொன்றின் பயனும் அட்டையில் உள்ளது; மாநிலத் திட்டங்களை வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள்.
  unknown:
    en: I do not know that scheme.
    hi: इस योजना की जानकारी मेरे पास नहीं है।
    ta: அந்தத் திட்டம் பற்றி எனக்குத் தெரியாது.
  no_deadline:
    en: I do not know the last date, which each state sets. Ask your block agriculture office.
    hi: आखिरी तारीख हर राज्य अलग तय करता है, वह मुझे नहीं पता। ब्लॉक के कृषि कार्यालय में पूछ लें।
    ta: கடைசித் தேதியை மாநில அரசு அறிவிக்கும்; அது எனக்குத் தெரியாது. வட்டார வேளாண் அலுவலகத்தில் கேளுங்கள்.
  helpline:
    en: For help, call {phone}.
    hi: मदद के लिए {phone} पर फ़ोन करें।
    ta: உதவிக்கு {phone} என்ற எண்ணை அழையுங்கள்.
recall:
  title:
    en: Earlier conversation
    hi: पिछली बातचीत
    ta: முந்தைய உரையாடல்
  none:
    en: I found nothing on that in our saved conversations.
    hi: हमारी पिछली बातचीत में इस बारे में कुछ नहीं मिला।
    ta: நம் முந்தைய உரையாடல்களில் அது பற்றி எதுவும் இல்லை.
  quotation:
    en: '{day} I said: {text}'
    hi: '{day} मैंने कहा था: {text}'
    ta: '{day} நான் சொன்னது: {text}'
  other_language:
    en: '{day} I answered that in another language, and the card shows the answer.'
    hi: '{day} मैंने इसका जवाब दूसरी भाषा में दिया था, वह कार्ड पर है।'
    ta: '{day} அதற்கு வேறு மொழியில் பதில் சொன்னேன், அது அட்டையில் உள்ளது.'
  caveat:
    en: Things may have changed since, so ask again before you act.
    hi: तब से हालात बदल सकते हैं, इसलिए कुछ करने से पहले फिर पूछ लें।
    ta: அதன் பிறகு நிலைமை மாறியிருக்கலாம், செய்வதற்கு முன் மீண்டும் கேளுங்கள்.
second_hand:
  en: '{publisher}, as quoted by others'
  hi: '{publisher}, दूसरों के हवाले से'
  ta: '{publisher}, பிறர் மேற்கோள்படி'
which_field:
  en: 'Which field is it: {names}?'
  hi: 'कौन सा खेत है: {names}?'
  ta: 'எந்த வயல்: {names}?'
assumed_bigha:
  en: I take {count} bighas as an acre; you can change that in Settings.
  hi: मैं {count} बीघे का एक एकड़ मान रही हूँ; सेटिंग में इसे बदल सकते हैं।
  ta: '{count} பிகாவை ஒரு ஏக்கராகக் கொள்கிறேன்; அமைப்புகளில் இதை மாற்றலாம்.'
